import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { LOOKUP_FAILURE_ICONS } from '../../constants/lookup';
import type { FoodFormSource } from '../../hooks/useFoodForm';
import type { ScanProblem } from '../../hooks/useScanLookup';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Columns } from '../ui/Columns';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';

interface ScanProblemNoticeProps {
  problem: ScanProblem;
  dismissLabel: string;
  onEditFood(source: FoodFormSource): void;
  onRetry(): unknown;
  onDismiss(): void;
}

interface ProblemDescription {
  icon: IconName;
  title: string;
  message: string;
  editLabel: string;
  formSource: FoodFormSource;
}

function useProblemDescription(problem: ScanProblem): ProblemDescription {
  const { t } = useTranslation();
  if (problem.status === 'found') {
    return {
      icon: 'create-outline',
      title: t('lookup.scanner.incomplete.title'),
      message: t('lookup.scanner.incomplete.message', { name: problem.food.name }),
      editLabel: t('lookup.scanner.incomplete.action'),
      formSource: { mode: 'edit', food: problem.food },
    };
  }
  const { status, barcode } = problem;
  return {
    icon: LOOKUP_FAILURE_ICONS[status],
    title: t(`lookup.failures.${status}`),
    message: t(`lookup.scanner.${status === 'disabled' ? 'lookupOff' : 'notStored'}`, { barcode }),
    editLabel: t('lookup.createFood'),
    formSource: { mode: 'create', barcode },
  };
}

export function ScanProblemNotice(props: ScanProblemNoticeProps): ReactNode {
  const { problem, dismissLabel, onEditFood, onRetry, onDismiss } = props;
  const { t } = useTranslation();
  const { icon, title, message, editLabel, formSource } = useProblemDescription(problem);
  const canRetry = problem.status === 'timeout' || problem.status === 'unavailable';

  useEffect(() => void AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <>
      <View style={styles.summary}>
        <IconTile icon={icon} size="large" />
        <AppText variant="value" role="heading" align="center">
          {title}
        </AppText>
        <AppText color="secondaryText" align="center">
          {message}
        </AppText>
      </View>
      <Button label={editLabel} onPress={() => onEditFood(formSource)} />
      <Columns minColumnWidth={140}>
        {canRetry && <Button label={t('common.retry')} variant="secondary" onPress={onRetry} />}
        <Button label={dismissLabel} variant="secondary" onPress={onDismiss} />
      </Columns>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.sm, paddingBottom: SPACING.sm },
});
