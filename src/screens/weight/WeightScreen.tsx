import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '../../components/ui/TabScreen';

export function WeightScreen(): ReactNode {
  const { t } = useTranslation();
  return <TabScreen title={t('weight.title')} />;
}
