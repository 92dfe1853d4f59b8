import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LOOKUP_FAILURE_ICONS } from '../../constants/lookup';
import type { LookupErrorReason } from '../../services/openFoodFacts/FoodLookup';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';

interface OnlineSearchFailureProps {
  reason: LookupErrorReason | 'disabled';
  onRetry?(): unknown;
}

export function OnlineSearchFailure({ reason, onRetry }: OnlineSearchFailureProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <RowGroup>
        <ListRow
          title={t(`lookup.failures.${reason}`)}
          subtitle={t(`lookup.online.hints.${reason}`)}
          icon={LOOKUP_FAILURE_ICONS[reason]}
        />
      </RowGroup>
      {onRetry && (
        <Button label={t('common.retry')} variant="secondary" size="compact" onPress={onRetry} />
      )}
    </>
  );
}
