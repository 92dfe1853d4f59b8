import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { AppText } from './AppText';

interface SectionLabelProps {
  title: string;
}

export function SectionLabel({ title }: SectionLabelProps): ReactNode {
  return (
    <AppText variant="section" color="secondaryText" role="heading" style={styles.label}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { textTransform: 'uppercase', paddingHorizontal: SPACING.xs, paddingTop: SPACING.sm },
});
