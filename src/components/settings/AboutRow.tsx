import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { ListRow } from '../ui/ListRow';

export function AboutRow(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return (
    <ListRow
      icon="information-circle-outline"
      title={t('about.title')}
      detail={Constants.expoConfig?.version}
      trailingIcon="chevron-forward"
      onPress={() => navigate('About')}
    />
  );
}
