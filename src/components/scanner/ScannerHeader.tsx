import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from '../../constants/layout';
import { useAppTheme } from '../../context/AppThemeContext';
import type { BarcodeScanner } from '../../hooks/useBarcodeScanner';
import { useAppNavigation } from '../../navigation/routes';
import { AppText } from '../ui/AppText';
import { Caption } from '../ui/Caption';
import { HeaderButton } from '../ui/HeaderButton';

const SCRIM_OVERHANG = 56;

interface ScannerHeaderProps {
  scanner: BarcodeScanner;
  subtitle?: string;
}

/** A scrim keeps the title and the status bar readable over a bright package. */
export function ScannerHeader({ scanner, subtitle }: ScannerHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { goBack } = useAppNavigation();
  const paddingTop = useSafeAreaInsets().top + SPACING.sm;

  return (
    <View style={[styles.header, { paddingTop }]}>
      <LinearGradient
        colors={[colors.backdrop, colors.transparentBackground]}
        locations={[0.55, 1]}
        style={styles.scrim}
      />
      <HeaderButton icon="close" label={t('common.close')} onPress={goBack} />
      <View style={styles.titles}>
        <AppText variant="heading" role="heading" align="center">
          {t('journal.scan')}
        </AppText>
        {subtitle !== undefined && (
          <Caption color="text" align="center">
            {subtitle}
          </Caption>
        )}
      </View>
      <View style={styles.torch}>
        {scanner.status === 'granted' && (
          <HeaderButton
            role="switch"
            aria-checked={scanner.isTorchOn}
            icon={scanner.isTorchOn ? 'flashlight' : 'flashlight-outline'}
            label={t('lookup.scanner.torch')}
            variant={scanner.isTorchOn ? 'primary' : 'surface'}
            hasSelectionHaptic
            onPress={scanner.toggleTorch}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN - 2,
    paddingBottom: SPACING.sm,
  },
  scrim: { ...StyleSheet.absoluteFill, bottom: -SCRIM_OVERHANG, pointerEvents: 'none' },
  titles: { flex: 1 },
  torch: { width: MIN_TOUCH_SIZE },
});
