import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Caption } from './Caption';
import { Card } from './Card';
import { Touchable } from './Touchable';
import { ValueText } from './ValueText';

interface SummaryTileProps extends PropsWithChildren {
  label: string;
  value: string;
  unit?: string;
  footnote?: string;
  onPress?(): unknown;
}

/** A card with one figure. Put tiles side by side with `Columns`. */
export function SummaryTile(props: SummaryTileProps): ReactNode {
  const { label, value, unit, footnote, onPress, children } = props;
  const card = (
    <Card accessible={!onPress} style={styles.tile}>
      <Caption>{label}</Caption>
      <ValueText variant="value" value={value} unit={unit} />
      {footnote !== undefined && <Caption>{footnote}</Caption>}
      {children}
    </Card>
  );
  if (!onPress) return card;
  return (
    <Touchable onPress={onPress} style={styles.tile}>
      {card}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 2 },
});
