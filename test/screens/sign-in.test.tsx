import { act, fireEvent, screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { ApiError } from '@/services/api-error';
import { PASSWORD, TOKEN } from '../stand-ins/auth';
import { openApp } from './open-app';

const EMPTY_FEED = 'Follow profiles or publish your first post';

async function enter(email, password, button) {
  fireEvent.changeText(await screen.findByLabelText('E-mail'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: button }));
}

test('a faulty address and a short password are named before anything is sent', async () => {
  const { auth } = await openApp('/', { signedIn: false });
  fireEvent.press(await screen.findByRole('button', { name: 'Continue with e-mail' }));
  await enter('ane@', 'short', 'Create account');

  expect(await screen.findByText('Use at least 8 characters')).toBeOnTheScreen();
  expect(screen.getByText(/Enter an e-mail address/)).toBeOnTheScreen();
  expect(auth.signUp).not.toHaveBeenCalled();
});

test('signing in keeps what was typed after a refusal, and puts the token in the keychain', async () => {
  const keep = jest.spyOn(SecureStore, 'setItemAsync');
  await openApp('/email', { signedIn: false });
  fireEvent.press(await screen.findByRole('radio', { name: 'Sign in' }));

  await enter('ane@example.org', 'wrong horse', 'Sign in');
  expect(await screen.findByText('The e-mail or the password is wrong')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('ane@example.org');

  await enter('ane@example.org', PASSWORD, 'Sign in');
  expect(await screen.findByText(EMPTY_FEED)).toBeOnTheScreen();
  expect(keep.mock.lastCall[1]).toContain(TOKEN);
});

test('Enter does not submit a form again while it is saving', async () => {
  const { auth } = await openApp('/email', { signedIn: false });
  auth.signUp.mockReturnValue(new Promise(() => undefined));
  await enter('ane@example.org', PASSWORD, 'Create account');

  await act(async () => fireEvent(screen.getByLabelText('Password'), 'submitEditing'));

  expect(auth.signUp).toHaveBeenCalledTimes(1);
});

test('signing out returns to Welcome', async () => {
  const { auth } = await openApp('/settings');
  fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));

  expect(await screen.findByRole('button', { name: 'Continue with e-mail' })).toBeOnTheScreen();
  expect(auth.signOut).toHaveBeenCalledTimes(1);
});

test('a suspended account is told so, with the support address', async () => {
  await openApp('/', { answers: { getMe: () => Promise.reject(new ApiError('suspended')) } });

  expect(await screen.findByText('Your account is suspended')).toBeOnTheScreen();
  expect(await screen.findByText(/help@example.org/)).toBeOnTheScreen();
});

test('an app that started while suspended reconnects once the account is restored', async () => {
  const { api, chat, store } = await openApp('/', {
    answers: { getMe: () => Promise.reject(new ApiError('suspended')) },
  });
  await screen.findByText('Your account is suspended');
  chat.reconnect.mockClear();

  api.getMe.mockResolvedValue({ user: store.user, profiles: store.profiles });
  await act(() => jest.advanceTimersByTimeAsync(30_000));

  expect(await screen.findByText(EMPTY_FEED)).toBeOnTheScreen();
  expect(chat.reconnect).toHaveBeenCalledTimes(1);
});

test('Welcome offers Retry when the sign-in providers fail to load', async () => {
  const getAbout = jest.fn().mockRejectedValue(new ApiError('malformed'));
  await openApp('/', { signedIn: false, answers: { getAbout } });
  const retryButton = await screen.findByText('Retry');

  getAbout.mockResolvedValue({
    support_email: 'help@example.org',
    social_providers: ['facebook'],
    map_tiles: null,
  });
  fireEvent.press(retryButton);

  expect(await screen.findByText('Continue with Facebook')).toBeOnTheScreen();
});
