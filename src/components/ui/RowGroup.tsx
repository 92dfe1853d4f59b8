import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants/layout';
import { useAppTheme } from '../../context/AppThemeContext';
import { Card } from './Card';
import { Divider } from './Divider';

interface RowGroupItemProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** A card of rows with dividers between them. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
  return (
    <Card style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

/** One row's section of a `RowGroup`, for virtualized lists, which render rows separately. */
export function RowGroupItem({ isFirst, isLast, children }: RowGroupItemProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View
      style={[
        styles.item,
        isFirst && styles.firstItem,
        isLast && styles.lastItem,
        { backgroundColor: colors.surface },
      ]}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: 0, gap: 0 },
  item: { paddingHorizontal: SPACING.lg },
  firstItem: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastItem: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
});
