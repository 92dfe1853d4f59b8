import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../context/PreferencesContext';
import { useToday } from '../../context/TodayContext';
import { useDialogs } from '../../hooks/useDialogs';
import { useExpenditureLabels } from '../../hooks/useExpenditureLabels';
import { useExpenditureReport } from '../../hooks/useExpenditureReport';
import type { ExpenditureReport } from '../../services/journal/expenditureReport';
import { SummaryTile } from '../ui/SummaryTile';
import { ExpenditureSheet } from './ExpenditureSheet';

export function ExpenditureTile(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { getRangeLabel } = useExpenditureLabels();
  const { openDialog } = useDialogs();
  const currentReport = useExpenditureReport(useToday());
  if (!currentReport) return null;

  function getTileContent(report: ExpenditureReport): ComponentProps<typeof SummaryTile> {
    switch (report.status) {
      case 'estimated':
        return {
          label: t('expenditure.estimateLabel'),
          value: formatNumber(report.estimate.kcalPerDay),
          unit: t('expenditure.kcalPerDay'),
          footnote: getRangeLabel(report.estimate),
        };
      case 'insufficientData':
        return {
          label: t('expenditure.title'),
          value: formatNumber(report.missingCount),
          unit: t(`expenditure.missing.${report.missingMeasure}`, { count: report.missingCount }),
          footnote: t(`expenditure.missingHint.${report.missingMeasure}`),
        };
      case 'implausible':
        return {
          label: t('expenditure.title'),
          value: t('expenditure.implausible'),
          footnote: t('expenditure.implausibleHint'),
        };
    }
  }

  return (
    <SummaryTile
      {...getTileContent(currentReport)}
      onPress={() => openDialog(() => <ExpenditureSheet report={currentReport} />)}
    />
  );
}
