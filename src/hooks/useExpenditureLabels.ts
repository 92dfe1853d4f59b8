import { useTranslation } from 'react-i18next';
import { useFormatter } from '../context/PreferencesContext';
import { KCAL_PER_KG, type ExpenditureEstimate } from '../domain/expenditure';
import { roundHalfUp } from '../domain/rounding';
import { convertFromMetric, convertToMetric } from '../domain/units';

const RATE_FRACTION_DIGITS = 2;
const NEAREST_HUNDRED = -2;

interface ExpenditureLabels {
  /** For example "likely 2,150–2,390". */
  getRangeLabel(estimate: ExpenditureEstimate): string;
  /** For example "0.25 kg a week", without a sign. */
  getWeeklyRateLabel(weeklyChangeKg: number): string;
  /** For example "+550 kcal": what leads from `startKcal` to `endKcal`. */
  getKcalDifferenceLabel(startKcal: number, endKcal: number): string;
  /** Explains the method with the energy of one kg or one lb. */
  getMethodText(): string;
}

export function useExpenditureLabels(): ExpenditureLabels {
  const { t } = useTranslation();
  const { formatNumber, formatKcal, weightUnit } = useFormatter();
  return {
    getRangeLabel: ({ lowerBoundKcal, upperBoundKcal }) =>
      t('expenditure.range', {
        lower: formatNumber(lowerBoundKcal),
        upper: formatNumber(upperBoundKcal),
      }),
    getWeeklyRateLabel(weeklyChangeKg) {
      const rate = convertFromMetric(Math.abs(weeklyChangeKg), weightUnit);
      const weight = `${formatNumber(rate, RATE_FRACTION_DIGITS)} ${weightUnit}`;
      return t('expenditure.weeklyRate', { weight });
    },
    getKcalDifferenceLabel: (startKcal, endKcal) =>
      `${endKcal > startKcal ? '+' : ''}${formatKcal(endKcal - startKcal)}`,
    getMethodText() {
      const kcalPerUnit = roundHalfUp(
        KCAL_PER_KG * convertToMetric(1, weightUnit),
        NEAREST_HUNDRED,
      );
      return t('expenditure.method', { unit: weightUnit, kcal: formatKcal(kcalPerUnit) });
    },
  };
}
