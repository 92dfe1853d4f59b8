import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OPEN_FOOD_FACTS_WEBSITE } from '../../constants/lookup';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { SectionLabel } from '../ui/SectionLabel';

const CREDITS = [
  { key: 'openFoodFacts', name: 'Open Food Facts', url: OPEN_FOOD_FACTS_WEBSITE },
  { key: 'usda', name: 'USDA SR24', url: 'https://fdc.nal.usda.gov' },
  { key: 'inter', name: 'Inter', url: 'https://github.com/rsms/inter' },
  { key: 'ionicons', name: 'Ionicons', url: 'https://ionic.io/ionicons' },
] as const;

export function CreditsSection(): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();

  return (
    <>
      <SectionLabel title={t('about.credits.title')} />
      <RowGroup>
        {CREDITS.map(({ key, name, url }) => (
          <ListRow
            key={key}
            role="link"
            title={name}
            subtitle={t(`about.credits.${key}`)}
            trailingIcon="open-outline"
            onPress={() => openUrl(url)}
          />
        ))}
      </RowGroup>
    </>
  );
}
