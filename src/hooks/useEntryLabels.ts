import { useTranslation } from 'react-i18next';
import { usePreferences } from '../context/PreferencesContext';
import { getEntryPortion } from '../domain/portions';
import type { EntrySnapshot } from '../domain/types';
import { localizeEntry } from '../services/catalog/catalog';

interface EntryLabels {
  getEntryName(entry: EntrySnapshot): string;
  /** Undefined for an entry without an amount. */
  getEntryAmountLabel(entry: EntrySnapshot): string | undefined;
}

export function useEntryLabels(): EntryLabels {
  const { t } = useTranslation();
  const { language, formatter } = usePreferences();
  return {
    getEntryName: (entry) => localizeEntry(entry, language).label ?? t('entry.quickEntry'),
    getEntryAmountLabel(entry) {
      const portion = getEntryPortion(localizeEntry(entry, language));
      return portion && entry.baseUnit
        ? formatter.formatPortion(portion, entry.baseUnit)
        : undefined;
    },
  };
}
