import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MEAL_ICONS } from '../../constants/icons';
import { SPACING } from '../../constants/layout';
import { useFormatter } from '../../context/PreferencesContext';
import { useDialogs } from '../../hooks/useDialogs';
import { useJournalMenus } from '../../hooks/useJournalMenus';
import { useAppNavigation } from '../../navigation/routes';
import type { JournalMeal } from '../../services/journal/journalDay';
import { AppText } from '../ui/AppText';
import { Caption } from '../ui/Caption';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { RowGroup } from '../ui/RowGroup';
import { EntryRow } from './EntryRow';
import { RepeatMealRow } from './RepeatMealRow';

interface MealCardProps {
  meal: JournalMeal;
}

export function MealCard({ meal }: MealCardProps): ReactNode {
  const { slot, entries, totalKcal, repeatDrafts } = meal;
  const { t } = useTranslation();
  const { formatKcal } = useFormatter();
  const navigation = useAppNavigation();
  const { openMenu } = useDialogs();
  const { getMealActions, getEntryActions } = useJournalMenus();
  const name = t(`common.meals.${slot.meal}`);
  const hasEntries = entries.length > 0;

  return (
    <RowGroup>
      <View style={styles.header}>
        <IconTile icon={MEAL_ICONS[slot.meal]} />
        <View
          accessible
          role="heading"
          aria-label={hasEntries ? `${name}, ${formatKcal(totalKcal)}` : name}
          style={styles.title}
        >
          <AppText variant="heading">{name}</AppText>
          {hasEntries && <Caption>{formatKcal(totalKcal)}</Caption>}
        </View>
        {hasEntries && (
          <IconButton
            icon="ellipsis-horizontal"
            label={t('journal.mealMenu', { meal: name })}
            variant="plain"
            color="secondaryText"
            onPress={() => openMenu(name, getMealActions(meal))}
          />
        )}
        <IconButton
          icon="add"
          label={t('journal.addToMeal', { meal: name })}
          onPress={() => navigation.navigate('AddEntry', { slot })}
        />
      </View>
      {entries.map((entry) => (
        <EntryRow key={entry.id} entry={entry} actions={getEntryActions(entry)} />
      ))}
      {!hasEntries && repeatDrafts.length > 0 && (
        <RepeatMealRow date={slot.date} drafts={repeatDrafts} />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
    paddingLeft: SPACING.md,
  },
});
