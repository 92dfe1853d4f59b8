import { useTranslation } from 'react-i18next';
import { useFormatter } from '../context/PreferencesContext';
import { getEntryPortion } from '../domain/portions';
import type { EntrySnapshot } from '../domain/types';

interface EntryLabels {
  getEntryName(entry: EntrySnapshot): string;
  /** Undefined for an entry without an amount. */
  getEntryAmountLabel(entry: EntrySnapshot): string | undefined;
}

export function useEntryLabels(): EntryLabels {
  const { t } = useTranslation();
  const { formatPortion } = useFormatter();
  return {
    getEntryName: (entry) => entry.label ?? t('entry.quickEntry'),
    getEntryAmountLabel(entry) {
      const portion = getEntryPortion(entry);
      return portion && entry.baseUnit ? formatPortion(portion, entry.baseUnit) : undefined;
    },
  };
}
