import { Appearance } from 'react-native';
import { setNativeTheme } from './nativeTheme';

test.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('the theme "%s" sets the native color scheme "%s"', (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockReturnValue();

  setNativeTheme(theme);

  expect(setColorScheme.mock.calls).toEqual([[expectedScheme]]);
});
