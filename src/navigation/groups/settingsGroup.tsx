import { TargetsScreen } from '../../screens/settings/TargetsScreen';
import { AppStack } from '../AppStack';

export type SettingsRoutes = {
  Targets: undefined;
};

export const settingsGroup = (
  <AppStack.Group>
    <AppStack.Screen name="Targets" component={TargetsScreen} />
  </AppStack.Group>
);
