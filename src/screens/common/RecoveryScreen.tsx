import type { PropsWithChildren, ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ScreenBody } from '../../components/ui/ScreenBody';
import { useAppTheme } from '../../context/AppThemeContext';
import { PreferencesProvider } from '../../context/PreferencesContext';
import { NewerDatabaseError } from '../../database/migrationRunner';
import { INITIAL_SETTINGS } from '../../domain/settings';
import { useAppNavigation } from '../../navigation/routes';

function RecoveryScreen(props: PropsWithChildren<FallbackProps>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const messageKey = props.error instanceof NewerDatabaseError ? 'newerDatabase' : 'message';
  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.background }]}>
      <ScreenBody>
        <EmptyState
          icon="construct-outline"
          title={t('common.recovery.title')}
          message={t(`common.recovery.${messageKey}`)}
        >
          <Button
            label={t('common.retry')}
            icon="refresh"
            size="compact"
            onPress={props.resetErrorBoundary}
          />
          {props.children}
        </EmptyState>
      </ScreenBody>
    </SafeAreaView>
  );
}

/** Replaces the whole app. The stored settings may be unreadable, so it follows the device's. */
export function StartupRecoveryScreen(props: FallbackProps): ReactNode {
  return (
    <PreferencesProvider settings={INITIAL_SETTINGS}>
      <RecoveryScreen {...props} />
    </PreferencesProvider>
  );
}

/** Replaces one screen. */
export function RouteRecoveryScreen(props: FallbackProps): ReactNode {
  const { t } = useTranslation();
  const { canGoBack, goBack } = useAppNavigation();
  return (
    <RecoveryScreen {...props}>
      {canGoBack() && (
        <Button label={t('common.back')} variant="plain" size="compact" onPress={goBack} />
      )}
    </RecoveryScreen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
