import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/layout';
import { FIXED_TEXT_MAX_SCALE } from '../../constants/typography';
import { useJournalDate } from '../../context/JournalDateContext';
import { useFormatter } from '../../context/PreferencesContext';
import { useToday } from '../../context/TodayContext';
import { addDays, getYear, isSameYear } from '../../domain/dates';
import { useCurrentMealSlot } from '../../hooks/useCurrentMealSlot';
import { useDateLabels } from '../../hooks/useDateLabels';
import { useDialogs } from '../../hooks/useDialogs';
import { useJournalMenus } from '../../hooks/useJournalMenus';
import { useAppNavigation } from '../../navigation/routes';
import type { JournalDay } from '../../services/journal/journalDay';
import { AppText } from '../ui/AppText';
import { Caption } from '../ui/Caption';
import { HeaderButton } from '../ui/HeaderButton';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';

interface DayArrowProps {
  dayOffset: 1 | -1;
}

interface JournalHeaderProps {
  day: JournalDay;
}

function DayArrow({ dayOffset }: DayArrowProps): ReactNode {
  const { t } = useTranslation();
  const { date, showDate } = useJournalDate();
  return (
    <IconButton
      icon={dayOffset === 1 ? 'chevron-forward' : 'chevron-back'}
      label={t(dayOffset === 1 ? 'journal.nextDay' : 'journal.previousDay')}
      variant="plain"
      color="secondaryText"
      hasSelectionHaptic
      onPress={() => showDate(addDays(date, dayOffset))}
    />
  );
}

function DateTitle(): ReactNode {
  const { t } = useTranslation();
  const { date, showDate } = useJournalDate();
  const { formatDate } = useFormatter();
  const { getRelativeDayName, getCalendarLabel, getDateLabel } = useDateLabels();
  const { pickDate } = useDialogs();
  const relativeDayName = getRelativeDayName(date);
  const weekdayLabel = isSameYear(date, useToday())
    ? formatDate(date, 'weekday')
    : `${formatDate(date, 'weekdayShort')} · ${getYear(date)}`;

  async function changeDate(): Promise<void> {
    const pickedDate = await pickDate({ title: t('journal.pickDate'), initialDate: date });
    if (pickedDate) showDate(pickedDate);
  }

  return (
    <Touchable
      aria-label={`${t('common.date')}: ${getDateLabel(date)}`}
      accessibilityHint={t('journal.pickDate')}
      onPress={changeDate}
      style={styles.dateTitle}
    >
      <AppText
        variant="value"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={FIXED_TEXT_MAX_SCALE}
      >
        {relativeDayName ?? formatDate(date, 'monthDay')}
      </AppText>
      <Caption align="center" maxFontSizeMultiplier={FIXED_TEXT_MAX_SCALE}>
        {relativeDayName ? getCalendarLabel(date) : weekdayLabel}
      </Caption>
    </Touchable>
  );
}

export function JournalHeader({ day }: JournalHeaderProps): ReactNode {
  const { t } = useTranslation();
  const getCurrentSlot = useCurrentMealSlot();
  const navigation = useAppNavigation();
  const { getDateLabel } = useDateLabels();
  const { openMenu } = useDialogs();
  const { getDayActions } = useJournalMenus();

  function openScanner(): void {
    const slot = getCurrentSlot(day.date);
    navigation.navigate('Scanner', { destination: { kind: 'meal', slot } });
  }

  return (
    <View style={styles.header}>
      <View style={styles.dateNavigation}>
        <DayArrow dayOffset={-1} />
        <DateTitle />
        <DayArrow dayOffset={1} />
      </View>
      <HeaderButton icon="barcode-outline" label={t('journal.scan')} onPress={openScanner} />
      <HeaderButton
        icon="search-outline"
        label={t('journal.search.title')}
        onPress={() => navigation.navigate('JournalSearch')}
      />
      <HeaderButton
        icon="ellipsis-horizontal"
        label={t('journal.dayMenu')}
        onPress={() => openMenu(getDateLabel(day.date), getDayActions(day))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.md,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  dateNavigation: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  // A constant width keeps the next-day arrow under the thumb while the date changes.
  dateTitle: {
    flexBasis: 104,
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: -6,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
