import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { toast } from '@/store/toasts';
import { openApp } from './open-app';

test('a toast is repeated inside an open dialog on Android alone', async () => {
  await openApp('/settings');
  fireEvent.press(await screen.findByText('Sign out everywhere'));
  act(() => toast.error('Request failed'));
  await screen.findAllByText('Request failed');

  const dialog = screen.UNSAFE_getAllByType(Modal).find(({ props }) => props.visible);
  const expectedCount = Platform.select({ android: 1, ios: 0 });
  expect(within(dialog).queryAllByText('Request failed')).toHaveLength(expectedCount);
});
