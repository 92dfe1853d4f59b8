import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { CARD_GAP } from '../../constants/layout';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ScreenBody } from '../ui/ScreenBody';

const OUTCOME_ICONS = { success: 'checkmark', error: 'alert-circle-outline' } as const;

interface TransferResultProps extends PropsWithChildren {
  outcome: keyof typeof OUTCOME_ICONS;
  title: string;
  message: string;
  /** Replaces the Done button. */
  action?: ReactNode;
}

/** The last step of an import or export. `children` are its details. */
export function TransferResult({
  outcome,
  title,
  message,
  action,
  children,
}: TransferResultProps): ReactNode {
  const { t } = useTranslation();
  const { goBack } = useAppNavigation();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);
  return (
    <ScreenBody footer={action ?? <Button label={t('common.done')} onPress={goBack} />}>
      <View style={styles.content}>
        <View>
          <EmptyState
            icon={OUTCOME_ICONS[outcome]}
            iconColor={outcome}
            title={title}
            message={message}
          />
        </View>
        {children}
      </View>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: CARD_GAP },
});
