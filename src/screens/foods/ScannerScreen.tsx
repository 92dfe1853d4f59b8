import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingLookup } from '../../components/scanner/PendingLookup';
import { ScannerLayout } from '../../components/scanner/ScannerLayout';
import { ScanProblemNotice } from '../../components/scanner/ScanProblemNotice';
import { useBarcodeScanner } from '../../hooks/useBarcodeScanner';
import { useDateLabels } from '../../hooks/useDateLabels';
import { useScanLookup } from '../../hooks/useScanLookup';
import type { AppScreenProps } from '../../navigation/routes';

export function ScannerScreen({ navigation, route }: AppScreenProps<'Scanner'>): ReactNode {
  const { destination } = route.params;
  const { t } = useTranslation();
  const { getDateLabel } = useDateLabels();
  const { pendingBarcode, problem, openBarcode, resetLookup } = useScanLookup(destination);
  const scanner = useBarcodeScanner({
    isPaused: pendingBarcode !== null || problem !== null,
    onBarcode: openBarcode,
  });
  const subtitle =
    destination.kind === 'meal'
      ? `${t(`common.meals.${destination.slot.meal}`)} · ${getDateLabel(destination.slot.date)}`
      : t('recipe.addIngredient');

  function resumeScanning(): void {
    resetLookup();
    scanner.allowRepeat();
  }

  function renderPanelContent(): ReactNode {
    if (pendingBarcode) return <PendingLookup barcode={pendingBarcode} onCancel={resetLookup} />;
    if (!problem) return null;
    return (
      <ScanProblemNotice
        problem={problem}
        dismissLabel={t(scanner.status === 'granted' ? 'lookup.scanner.scanAgain' : 'common.back')}
        // Below Food Edit, this screen would keep the status bar light.
        onEditFood={(source) => navigation.replace('FoodEdit', { ...source, destination })}
        onRetry={() => openBarcode(problem.barcode)}
        onDismiss={resumeScanning}
      />
    );
  }

  return (
    <ScannerLayout scanner={scanner} subtitle={subtitle} panelContent={renderPanelContent()} />
  );
}
