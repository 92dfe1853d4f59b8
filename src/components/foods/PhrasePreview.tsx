import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useFormatter } from '../../context/PreferencesContext';
import type { MealSlot } from '../../domain/types';
import { useEntryMutations } from '../../hooks/useEntryMutations';
import { useOpenJournal } from '../../hooks/useOpenJournal';
import { usePhraseEditor } from '../../hooks/usePhraseEditor';
import { isItemResolved, sumItemKcal, type PhraseItem } from '../../services/phrases/phraseMatcher';
import { Button } from '../ui/Button';
import { Caption } from '../ui/Caption';
import { RowGroup } from '../ui/RowGroup';
import { ScreenBody } from '../ui/ScreenBody';
import { SectionLabel } from '../ui/SectionLabel';
import { CreateFoodRow } from './CreateFoodRow';
import { PhraseRow } from './PhraseRow';

interface PhrasePreviewProps extends PropsWithChildren {
  matchedItems: readonly PhraseItem[];
  slot: MealSlot;
  /** Replaces the text of the search field. */
  onTextChange(text: string): void;
}

/** Shows what a typed phrase will log. `children` follow the rows. */
export function PhrasePreview(props: PhrasePreviewProps): ReactNode {
  const { matchedItems, slot, onTextChange, children } = props;
  const { t } = useTranslation();
  const { formatKcal } = useFormatter();
  const { logFoods } = useEntryMutations();
  const openJournal = useOpenJournal();
  const { items, editItem, removeItem } = usePhraseEditor(matchedItems);
  const resolvedItems = items.filter(isItemResolved);
  const markedItems = items.filter((item) => !isItemResolved(item));
  const addLabel =
    markedItems.length === 0
      ? t('addEntry.phrase.addAll')
      : t('addEntry.phrase.addSome', { part: resolvedItems.length, total: items.length });

  /** The text of marked items stays in the search field, so none is dropped unnoticed. */
  async function addItems(): Promise<void> {
    if (!(await logFoods(resolvedItems, slot))) return;
    if (markedItems.length === 0) openJournal(slot.date);
    else onTextChange(markedItems.map((item) => item.text).join(', '));
  }

  return (
    <ScreenBody
      footer={<Button label={addLabel} disabled={resolvedItems.length === 0} onPress={addItems} />}
    >
      <View style={styles.title}>
        <SectionLabel
          title={t('addEntry.phrase.total', { kcal: formatKcal(sumItemKcal(resolvedItems)) })}
        />
      </View>
      <RowGroup>
        {items.map((item) => (
          <PhraseRow
            key={item.key}
            item={item}
            onEdit={() => editItem(item)}
            onRemove={() => (items.length > 1 ? removeItem(item) : onTextChange(''))}
          />
        ))}
      </RowGroup>
      <Caption align="center">{t('addEntry.phrase.editHint')}</Caption>
      {children}
      <CreateFoodRow name={items.find((item) => !item.food)?.foodText ?? ''} />
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: SPACING.sm },
});
