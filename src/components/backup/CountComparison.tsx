import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useFormatter } from '../../context/PreferencesContext';
import { COUNTED_LISTS, type RecordCounts } from '../../database/recordCounts';
import { AppText } from '../ui/AppText';
import { Caption } from '../ui/Caption';

interface CountComparisonProps {
  fileCounts: RecordCounts;
  deviceCounts: RecordCounts;
}

export function CountComparison({ fileCounts, deviceCounts }: CountComparisonProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return (
    <View style={styles.table}>
      <View aria-hidden style={styles.row}>
        <View style={styles.nameCell} />
        <Caption align="right" style={styles.countCell}>
          {t('backup.import.inFile')}
        </Caption>
        <Caption align="right" style={styles.countCell}>
          {t('backup.import.onDevice')}
        </Caption>
      </View>
      {COUNTED_LISTS.map((list) => {
        const name = t(`backup.records.${list}`);
        const fileCount = formatNumber(fileCounts[list]);
        const deviceCount = formatNumber(deviceCounts[list]);
        const label = t('backup.import.comparison', { name, fileCount, deviceCount });
        return (
          <View key={list} accessible role="group" aria-label={label} style={styles.row}>
            <AppText weight="medium" style={styles.nameCell}>
              {name}
            </AppText>
            <AppText weight="semibold" align="right" isTabular style={styles.countCell}>
              {fileCount}
            </AppText>
            <AppText color="secondaryText" align="right" isTabular style={styles.countCell}>
              {deviceCount}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: SPACING.sm, paddingTop: SPACING.md, paddingBottom: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xs },
  nameCell: { flex: 3 },
  countCell: { flex: 2 },
});
