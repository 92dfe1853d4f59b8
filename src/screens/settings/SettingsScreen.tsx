import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AboutRow } from '../../components/settings/AboutRow';
import { DataSection } from '../../components/settings/DataSection';
import { PreferencesSection } from '../../components/settings/PreferencesSection';
import { TargetsSection } from '../../components/settings/TargetsSection';
import { RowGroup } from '../../components/ui/RowGroup';
import { ScreenBody } from '../../components/ui/ScreenBody';
import { TabScreen } from '../../components/ui/TabScreen';
import { useTabBarClearance } from '../../hooks/useBottomInset';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const paddingBottom = useTabBarClearance();
  return (
    <TabScreen title={t('settings.title')}>
      <ScreenBody paddingBottom={paddingBottom}>
        <TargetsSection />
        <PreferencesSection />
        <DataSection />
        <RowGroup>
          <AboutRow />
        </RowGroup>
      </ScreenBody>
    </TabScreen>
  );
}
