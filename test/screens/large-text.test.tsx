import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { openApp } from './open-app';

jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./mocks/bottom-sheet'));

test.each([
  [1, 'Room for, at least'],
  [2, 'Room for, at least (people)'],
])('at font scale %i on a small phone, a stepper is labelled "%s"', async (fontScale, label) => {
  Dimensions.set({ window: { width: 320, height: 640, scale: 2, fontScale } });
  await openApp('/discover?type=rehearsal_space');
  fireEvent.press(await screen.findByRole('button', { name: 'Room for' }));

  expect(await screen.findByText(label)).toBeOnTheScreen();
});
