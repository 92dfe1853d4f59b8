import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAmountWarning, usePortionLabel } from '../../hooks/usePortionLabel';
import { isItemResolved, type PhraseItem } from '../../services/phrases/phraseMatcher';
import { ListRow } from '../ui/ListRow';
import { RemoveButton } from '../ui/RemoveButton';
import { getFoodIcon } from './foodIcon';

interface PhraseRowProps {
  item: PhraseItem;
  onEdit(): unknown;
  onRemove(): void;
}

export function PhraseRow({ item, onEdit, onRemove }: PhraseRowProps): ReactNode {
  const { t } = useTranslation();
  const getPortionLabel = usePortionLabel();
  const getAmountWarning = useAmountWarning();
  const name = item.food?.name ?? t('addEntry.quoted', { text: item.text });
  const warning =
    item.food && item.amount ? getAmountWarning(item.amount) : t('addEntry.phrase.unknownFood');
  const isResolved = isItemResolved(item);

  return (
    <ListRow
      icon={isResolved ? getFoodIcon(item.food) : 'alert-circle-outline'}
      color={isResolved ? undefined : 'warning'}
      title={name}
      subtitle={isResolved ? getPortionLabel(item.food, item.portion) : warning}
      onPress={onEdit}
      accessory={<RemoveButton label={t('addEntry.phrase.remove', { name })} onPress={onRemove} />}
    />
  );
}
