import { useTranslation } from 'react-i18next';
import { useFormatter } from '../context/PreferencesContext';
import { MACROS, type Targets } from '../domain/types';

interface TargetLabels {
  /** For example "2,000–2,300 kcal". */
  getKcalTargetLabel(targets: Targets): string;
  /** For example "120 · 230 · 65 g". Undefined without macro targets. */
  getMacroTargetLabel(targets: Targets): string | undefined;
}

export function useTargetLabels(): TargetLabels {
  const { t } = useTranslation();
  const { formatNumber, formatKcal } = useFormatter();
  return {
    getKcalTargetLabel({ targetsKcal }) {
      const setTargets = targetsKcal.filter((targetKcal) => targetKcal > 0);
      if (setTargets.length === 0) return t('targets.none');
      const [min, max] = [Math.min(...setTargets), Math.max(...setTargets)];
      return min === max ? formatKcal(max) : `${formatNumber(min)}–${formatKcal(max)}`;
    },
    getMacroTargetLabel(targets) {
      const values = MACROS.map((macro) => targets[`${macro}Target`]);
      if (values.every((grams) => grams === null)) return undefined;
      return `${values.map((grams) => formatNumber(grams, 1)).join(' · ')} g`;
    },
  };
}
