import { ExportScreen } from '../../screens/settings/ExportScreen';
import { ImportScreen } from '../../screens/settings/ImportScreen';
import { AppStack } from '../AppStack';

export type BackupRoutes = {
  Export: undefined;
  Import: undefined;
};

export const backupGroup = (
  <AppStack.Group>
    <AppStack.Screen name="Export" component={ExportScreen} />
    <AppStack.Screen name="Import" component={ImportScreen} />
  </AppStack.Group>
);
