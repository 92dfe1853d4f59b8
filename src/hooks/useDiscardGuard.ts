import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../navigation/routes';
import { useDialogs } from './useDialogs';

interface DiscardGuard {
  /** Call after a successful save, before navigating away. */
  allowLeaving(): void;
}

/** Asks for confirmation before the screen closes while `isDirty`. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { requestConfirmation } = useDialogs();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const canLeave =
      isLeavingAllowed.current ||
      (await requestConfirmation({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return {
    allowLeaving() {
      isLeavingAllowed.current = true;
    },
  };
}
