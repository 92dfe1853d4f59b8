import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { AppText } from '../ui/AppText';
import { Caption } from '../ui/Caption';

export function EmptyDayHint(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.hint}>
      <AppText variant="heading" align="center">
        {t('journal.emptyTitle')}
      </AppText>
      <Caption align="center">{t('journal.emptyMessage')}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { gap: 2, padding: SPACING.sm },
});
