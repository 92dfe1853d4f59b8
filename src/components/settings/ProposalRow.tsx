import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { ListRow } from '../ui/ListRow';

export function ProposalRow(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return (
    <ListRow
      icon="compass-outline"
      title={t('proposal.title')}
      subtitle={t('proposal.invitation')}
      trailingIcon="chevron-forward"
      onPress={() => navigate('TargetProposal')}
    />
  );
}
