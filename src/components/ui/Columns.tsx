import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../constants/layout';

interface ColumnsProps extends PropsWithChildren {
  /** At the default text size. It grows with the system's text size. */
  minColumnWidth?: number;
}

/** Lays out fields or tiles in equal columns, which wrap when the row is too narrow. */
export function Columns({ minColumnWidth = 96, children }: ColumnsProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const columnStyle = [styles.column, { flexBasis: minColumnWidth * fontScale }];
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={columnStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  column: { flexGrow: 1, flexShrink: 1 },
});
