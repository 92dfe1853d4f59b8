import { Appearance } from 'react-native';
import type { ThemeSetting } from '../../domain/types';

/** Themes the views that the system draws for the app, such as text menus and iOS's share sheet. */
export function setNativeTheme(theme: ThemeSetting): void {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
}
