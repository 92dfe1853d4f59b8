import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { IconButton } from '../ui/IconButton';

interface ChangeFoodButtonProps {
  onRequest(): void;
}

/** Closes its sheet as the close button does, so the user can still keep a changed amount. */
export function ChangeFoodButton({ onRequest }: ChangeFoodButtonProps): ReactNode {
  const { t } = useTranslation();
  const { goBack } = useAppNavigation();

  function requestChange(): void {
    onRequest();
    goBack();
  }

  return (
    <IconButton
      icon="swap-horizontal"
      label={t('addEntry.phrase.changeFood')}
      onPress={requestChange}
    />
  );
}
