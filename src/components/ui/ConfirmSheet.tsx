import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmSheetProps extends ConfirmOptions {
  onResult(isConfirmed: boolean): void;
}

export function ConfirmSheet(props: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      title={props.title}
      footer={
        <>
          <Button
            label={props.confirmLabel}
            variant={props.isDestructive ? 'destructive' : 'primary'}
            onPress={() => props.onResult(true)}
          />
          <Button
            label={props.cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={() => props.onResult(false)}
          />
        </>
      }
    >
      <AppText color="secondaryText">{props.message}</AppText>
    </Sheet>
  );
}
