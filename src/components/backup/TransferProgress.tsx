import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { EmptyState } from '../ui/EmptyState';
import { LinearProgress } from '../ui/LinearProgress';
import { ScreenBody } from '../ui/ScreenBody';

const ACTIVITY_ICONS = {
  reading: 'document-text-outline',
  writing: 'download-outline',
  exporting: 'share-outline',
} as const;

interface TransferProgressProps {
  activity: keyof typeof ACTIVITY_ICONS;
  fraction: number;
}

export function TransferProgress({ activity, fraction }: TransferProgressProps): ReactNode {
  const { t } = useTranslation();
  const title = t(`backup.progress.${activity}`);
  return (
    <ScreenBody>
      <EmptyState icon={ACTIVITY_ICONS[activity]} title={title} message={t('backup.progress.hint')}>
        <View style={styles.bar}>
          <LinearProgress label={title} fraction={fraction} />
        </View>
      </EmptyState>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  bar: { alignSelf: 'stretch', paddingHorizontal: SPACING.xxl, paddingTop: SPACING.sm },
});
