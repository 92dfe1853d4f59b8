import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useAppTheme } from '../../context/AppThemeContext';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';

interface PendingLookupProps {
  barcode: string;
  onCancel(): void;
}

export function PendingLookup({ barcode, onCancel }: PendingLookupProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <>
      <ListRow
        title={t('lookup.scanner.pending')}
        subtitle={barcode}
        icon="barcode-outline"
        accessory={<ActivityIndicator aria-label={t('common.loading')} color={colors.text} />}
      />
      <Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />
    </>
  );
}
