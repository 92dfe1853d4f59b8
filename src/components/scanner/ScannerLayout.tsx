import { useIsFocused } from '@react-navigation/native';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { PALETTES } from '../../constants/colors';
import { ColorSchemeContext } from '../../context/AppThemeContext';
import { useServices } from '../../context/ServicesContext';
import type { BarcodeScanner } from '../../hooks/useBarcodeScanner';
import { CameraNotice } from './CameraNotice';
import { ManualBarcodeForm } from './ManualBarcodeForm';
import { ScannerHeader } from './ScannerHeader';
import { ScannerPanel } from './ScannerPanel';
import { Viewfinder } from './Viewfinder';

interface ScannerLayoutProps {
  scanner: BarcodeScanner;
  subtitle?: string;
  /** The state of a lookup, shown in the bottom panel instead of the manual entry. */
  panelContent?: ReactNode;
}

/** The camera with its overlay. It is dark in both themes. */
export function ScannerLayout({ scanner, subtitle, panelContent }: ScannerLayoutProps): ReactNode {
  const { BarcodeCamera } = useServices().camera;
  const isFocused = useIsFocused();
  const [isTyping, setIsTyping] = useState(false);
  // The text lives here, so a mistyped digit can be corrected after a miss.
  const [typedText, setTypedText] = useState('');
  const { status } = scanner;
  const isCameraUnusable = status !== undefined && status !== 'granted';

  // A field of the previous screen may still have the focus.
  useEffect(() => Keyboard.dismiss(), []);

  function submitTypedBarcode(barcode: string): void {
    setIsTyping(false);
    scanner.submitBarcode(barcode);
  }

  const manualForm = (isTyping || isCameraUnusable) && (
    <ManualBarcodeForm
      text={typedText}
      hasAutoFocus={isTyping}
      onChangeText={setTypedText}
      onSubmit={submitTypedBarcode}
      onCancel={isCameraUnusable ? undefined : () => setIsTyping(false)}
    />
  );
  const content = panelContent ?? manualForm;

  return (
    <ColorSchemeContext value="dark">
      <StatusBar style="light" />
      {isFocused && <NavigationBar style="light" />}
      <View style={styles.screen}>
        {scanner.isCameraOn && (
          <BarcodeCamera
            isTorchOn={scanner.isTorchOn}
            onRead={scanner.handleRead}
            onError={scanner.reportError}
          />
        )}
        <ScannerHeader scanner={scanner} subtitle={subtitle} />
        <View style={styles.center}>
          {status === 'granted' && (
            <Viewfinder
              hasControls={!content}
              onType={() => setIsTyping(true)}
              onRepeat={scanner.hasIgnoredRepeat ? scanner.allowRepeat : undefined}
            />
          )}
          {isCameraUnusable && !panelContent && (
            <CameraNotice status={status} onRequestAccess={scanner.requestAccess} />
          )}
        </View>
        {content && <ScannerPanel>{content}</ScannerPanel>}
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: PALETTES.dark.background },
  center: { flex: 1, pointerEvents: 'box-none' },
});
