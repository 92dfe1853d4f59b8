import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { usePreferences } from '../../context/PreferencesContext';
import type { FoodDestination } from '../../navigation/routes';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { OnlineResults } from './OnlineResults';
import { OnlineSearchFailure } from './OnlineSearchFailure';

interface OnlineSearchSectionProps {
  query: string;
  /** True once the user has submitted `query`. No request is sent before that. */
  isSubmitted: boolean;
  destination: FoodDestination;
  onSubmit(): void;
}

/** The Open Food Facts part of a food search, shown below the local results. */
export function OnlineSearchSection(props: OnlineSearchSectionProps): ReactNode {
  const { isSubmitted, destination, onSubmit } = props;
  const { t } = useTranslation();
  const { settings } = usePreferences();
  const query = props.query.trim();

  function submitQuery(): void {
    Keyboard.dismiss();
    onSubmit();
  }

  if (query === '') return null;
  if (!settings.onlineLookup) return <OnlineSearchFailure reason="disabled" />;
  if (isSubmitted) return <OnlineResults key={query} query={query} destination={destination} />;
  return (
    <RowGroup>
      <ListRow
        title={t('lookup.online.submit', { query })}
        subtitle={t('entry.sources.online')}
        icon="globe-outline"
        trailingIcon="chevron-forward"
        onPress={submitQuery}
      />
    </RowGroup>
  );
}
