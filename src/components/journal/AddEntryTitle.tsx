import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/layout';
import { FIXED_TEXT_MAX_SCALE } from '../../constants/typography';
import { useFormatter } from '../../context/PreferencesContext';
import { calculateRemainingKcal, getTargetKcal } from '../../domain/targets';
import type { MealSlot } from '../../domain/types';
import { useDateLabels } from '../../hooks/useDateLabels';
import { useJournalDay } from '../../hooks/useJournalQueries';
import { useMealPicker } from '../../hooks/useMealPicker';
import { useTargetSets } from '../../hooks/useTargets';
import { AppText } from '../ui/AppText';
import { Caption } from '../ui/Caption';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface AddEntryTitleProps {
  slot: MealSlot;
  onChange(slot: MealSlot): void;
}

/** The meal, which a tap changes, above the day's running balance. */
export function AddEntryTitle({ slot, onChange }: AddEntryTitleProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { getDateLabel } = useDateLabels();
  const pickMeal = useMealPicker();
  const eatenKcal = useJournalDay(slot.date)?.total.kcal ?? 0;
  const targetKcal = getTargetKcal(useTargetSets() ?? [], slot.date);
  const remainingKcal = calculateRemainingKcal(targetKcal, eatenKcal);
  const balance =
    remainingKcal === null
      ? `${formatNumber(eatenKcal)} ${t('journal.kcalEaten')}`
      : `${formatNumber(remainingKcal)} ${t('journal.kcalLeft')}`;

  return (
    <Touchable
      accessibilityHint={t('common.meal')}
      onPress={async () => onChange({ ...slot, meal: (await pickMeal(slot.meal)) ?? slot.meal })}
      style={styles.title}
    >
      <View style={styles.mealRow}>
        <AppText maxFontSizeMultiplier={FIXED_TEXT_MAX_SCALE} variant="heading">
          {t(`common.meals.${slot.meal}`)}
        </AppText>
        <Icon name="chevron-down" size={16} />
      </View>
      <Caption
        maxFontSizeMultiplier={FIXED_TEXT_MAX_SCALE}
        align="center"
      >{`${getDateLabel(slot.date)} · ${balance}`}</Caption>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  title: { minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  mealRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
