import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { useAppTheme } from '../../context/AppThemeContext';
import { ALL_TABLES } from '../../database/tables';
import { useStoreMutation } from '../../hooks/useStoreMutation';
import { useToast } from '../../hooks/useToast';
import type { Store } from '../../services/Store';
import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

interface ConfirmedActionRowProps {
  icon: IconName;
  title: string;
  color?: ColorName;
  successMessage: string;
  confirmAction(): Promise<boolean | null>;
  writeData(store: Store): Promise<void>;
}

/** A settings row that rewrites the whole journal after a confirmation, which can take seconds. */
export function ConfirmedActionRow(props: ConfirmedActionRowProps): ReactNode {
  const { successMessage, confirmAction, writeData, ...rowProps } = props;
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { showSuccessToast } = useToast();
  const [isRunning, setIsRunning] = useState(false);
  const runAction = useStoreMutation<void, void>(writeData, { tables: ALL_TABLES });

  async function confirmAndRun(): Promise<void> {
    if (!(await confirmAction())) return;
    setIsRunning(true);
    const { isSuccess } = await runAction();
    setIsRunning(false);
    if (isSuccess) showSuccessToast(successMessage);
  }

  return (
    <ListRow
      {...rowProps}
      accessory={
        isRunning && (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.secondaryText} />
        )
      }
      onPress={confirmAndRun}
    />
  );
}
