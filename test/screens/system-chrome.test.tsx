import { render } from '@testing-library/react-native';
import { Appearance } from 'react-native';
import { SystemChrome } from '@/components/shell/system-chrome';
import { ChosenTheme } from '@/contexts/theme';
import { usePreferences } from '@/store/preferences';

test.each([
  ['system', 'unspecified'],
  ['charcoal', 'dark'],
  ['light', 'light'],
])('the %s theme sets the colour scheme of native views to %s', (theme, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  usePreferences.setState({ theme });

  render(<SystemChrome />, { wrapper: ChosenTheme });

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});
