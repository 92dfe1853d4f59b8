import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FoodSearch } from '../../components/foods/FoodSearch';
import { RecentFoods } from '../../components/foods/RecentFoods';
import { AddEntryTitle } from '../../components/journal/AddEntryTitle';
import { QuickEntryFields } from '../../components/journal/QuickEntryFields';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Screen } from '../../components/ui/Screen';
import { ScreenBody } from '../../components/ui/ScreenBody';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { SCREEN_MARGIN, SPACING } from '../../constants/layout';
import { useOpenJournal } from '../../hooks/useOpenJournal';
import { useQuickEntryForm } from '../../hooks/useQuickEntryForm';
import type { AppScreenProps } from '../../navigation/routes';

const TABS = ['search', 'recent', 'scan', 'quick'] as const;
type AddEntryTab = (typeof TABS)[number];

export function AddEntryScreen({ route, navigation }: AppScreenProps<'AddEntry'>): ReactNode {
  const { t } = useTranslation();
  const openJournal = useOpenJournal();
  const [slot, setSlot] = useState(route.params.slot);
  const [tab, setTab] = useState<AddEntryTab>(route.params.initialTab ?? 'search');
  // The search text and the form live here, so they survive a visit to another tab.
  const [searchText, setSearchText] = useState('');
  const { form, saveEntry } = useQuickEntryForm(slot);
  // A stable object lets the food rows skip the render that a keystroke causes here.
  const destination = useMemo(() => ({ kind: 'meal', slot }) as const, [slot]);

  function selectTab(selectedTab: AddEntryTab): void {
    if (selectedTab === 'scan') navigation.navigate('Scanner', { destination });
    else setTab(selectedTab);
  }

  return (
    <Screen
      title={<AddEntryTitle slot={slot} onChange={setSlot} />}
      action={
        <Button
          label={t('common.done')}
          variant="plain"
          size="compact"
          onPress={() => openJournal(slot.date)}
          style={styles.doneButton}
        />
      }
    >
      <View style={styles.tabs}>
        <SegmentedControl
          label={t('addEntry.method')}
          choices={TABS.map((value) => ({ value, label: t(`addEntry.tabs.${value}`) }))}
          selectedValue={tab}
          onSelect={selectTab}
        />
      </View>
      {tab === 'search' && (
        <FoodSearch
          destination={destination}
          initialText={searchText}
          onTextChange={setSearchText}
        />
      )}
      {tab === 'recent' && (
        <RecentFoods destination={destination} onOpenSearch={() => setTab('search')} />
      )}
      {tab === 'quick' && (
        <ScreenBody footer={<Button label={t('common.save')} onPress={saveEntry} />}>
          <Card>
            <QuickEntryFields form={form} slot={slot} hasAutoFocus onSlotChange={setSlot} />
          </Card>
        </ScreenBody>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.md },
  doneButton: { paddingHorizontal: SPACING.sm },
});
