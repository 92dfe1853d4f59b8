import { AboutScreen } from '../../screens/settings/AboutScreen';
import { HeightEditScreen } from '../../screens/settings/HeightEditScreen';
import { TargetProposalScreen } from '../../screens/settings/TargetProposalScreen';
import { TargetsScreen } from '../../screens/settings/TargetsScreen';
import { ThemeScreen } from '../../screens/settings/ThemeScreen';
import { AppStack, SHEET_OPTIONS } from '../AppStack';

export type SettingsRoutes = {
  Targets: undefined;
  TargetProposal: undefined;
  HeightEdit: { initialHeightCm: number | null };
  Theme: undefined;
  About: undefined;
};

export const settingsGroup = (
  <AppStack.Group>
    <AppStack.Screen name="Targets" component={TargetsScreen} />
    <AppStack.Screen name="TargetProposal" component={TargetProposalScreen} />
    <AppStack.Screen name="HeightEdit" component={HeightEditScreen} options={SHEET_OPTIONS} />
    <AppStack.Screen name="Theme" component={ThemeScreen} options={SHEET_OPTIONS} />
    <AppStack.Screen name="About" component={AboutScreen} />
  </AppStack.Group>
);
