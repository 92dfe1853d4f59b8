import type { FoodFormSource } from '../../hooks/useFoodForm';
import { BarcodeCaptureScreen } from '../../screens/foods/BarcodeCaptureScreen';
import { FoodEditScreen } from '../../screens/foods/FoodEditScreen';
import { ScannerScreen } from '../../screens/foods/ScannerScreen';
import { JournalSearchScreen } from '../../screens/journal/JournalSearchScreen';
import { AppStack } from '../AppStack';
import type { FoodDestination } from '../routes';

export type FoodRoutes = {
  /** With a `destination`, saving continues there. BarcodeCapture sets `scannedBarcode`. */
  FoodEdit: FoodFormSource & { destination?: FoodDestination; scannedBarcode?: string };
  Scanner: { destination: FoodDestination };
  BarcodeCapture: undefined;
  JournalSearch: undefined;
};

export const foodGroup = (
  <AppStack.Group>
    <AppStack.Screen name="FoodEdit" component={FoodEditScreen} />
    <AppStack.Screen name="Scanner" component={ScannerScreen} />
    <AppStack.Screen name="BarcodeCapture" component={BarcodeCaptureScreen} />
    <AppStack.Screen name="JournalSearch" component={JournalSearchScreen} />
  </AppStack.Group>
);
