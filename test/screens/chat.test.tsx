import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { ApiError } from '@/services/api-error';
import { deleteLocalAccountData } from '@/store/account-data';
import { endSession } from '@/store/session';
import { createMessage, createNotification, createThread } from '../stand-ins/chat-records';
import { aPage } from '../stand-ins/records';
import { fileUris } from './mocks/expo-file-system';
import { openApp } from './open-app';

jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./mocks/bottom-sheet'));
jest.mock('expo-file-system', () => jest.requireActual('./mocks/expo-file-system'));

async function openThread(thread = createThread()) {
  const app = await openApp(`/chat/${thread.id}`, { answers: { getConversation: () => thread } });
  await screen.findByLabelText('Write a message');
  const receiveMessage = () =>
    act(async () => app.chat.emit('message:new', createMessage({ conversation_id: thread.id })));
  return { ...app, thread, receiveMessage };
}

function sendText(text) {
  fireEvent.changeText(screen.getByLabelText('Write a message'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

async function openThreadWithUnsentPicture() {
  const app = await openThread();
  app.media.upload.mockRejectedValueOnce(new ApiError('storage_unavailable'));
  fireEvent.press(screen.getByRole('button', { name: 'Send a photo' }));
  fireEvent.press(screen.getByRole('button', { name: 'Choose from library' }));
  await screen.findByText(/Files are unavailable/);
  return app;
}

async function setAppState(state) {
  AppState.currentState = state;
  const subscriptions = AppState.addEventListener.mock.calls.filter(
    ([event]) => event === 'change',
  );
  await act(async () => subscriptions.forEach(([, listener]) => listener(state)));
}

beforeEach(() => {
  jest.clearAllMocks();
  fileUris.clear();
  AppState.currentState = 'active';
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.AUTHORIZED,
  });
});

test('a message shows as sent once it is acknowledged', async () => {
  await openThread();
  sendText('Hello');

  expect(await screen.findByLabelText('Sent')).toBeOnTheScreen();
  expect(screen.getByText('Hello')).toBeOnTheScreen();
  expect(screen.getByLabelText('Write a message')).toHaveDisplayValue('');
});

test('a second message waits for the acknowledgement of the first', async () => {
  const { chat } = await openThread();
  chat.sendMessage.mockReturnValue(new Promise(() => undefined));

  sendText('First');
  await waitFor(() => expect(chat.sendMessage).toHaveBeenCalled());
  sendText('Second');

  expect(await screen.findAllByLabelText('Sending')).toHaveLength(2);
  expect(chat.sendMessage).toHaveBeenCalledTimes(1);
});

test('Retry resends with the same client_id', async () => {
  const { chat } = await openThread();
  chat.sendMessage.mockRejectedValueOnce(new ApiError('unreachable'));
  sendText('Hello');

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  await screen.findByLabelText('Sent');
  const [[firstAttempt], [secondAttempt]] = chat.sendMessage.mock.calls;
  expect(secondAttempt.client_id).toBe(firstAttempt.client_id);
});

test('a failed upload sends no message', async () => {
  const { chat } = await openThreadWithUnsentPicture();

  expect(chat.sendMessage).not.toHaveBeenCalled();
});

test('a picture stays in the document directory until it is acknowledged', async () => {
  await openThreadWithUnsentPicture();
  expect([...fileUris]).toEqual([expect.stringContaining('file:///documents/')]);

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  await waitFor(() => expect([...fileUris]).toEqual([]));
});

test('a picture whose file is missing says so', async () => {
  await openThreadWithUnsentPicture();
  fileUris.clear();

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText(/This file is no longer available/)).toBeOnTheScreen();
});

test('deleting the account deletes the file of an unsent picture', async () => {
  const { store } = await openThreadWithUnsentPicture();

  await act(async () => deleteLocalAccountData(store.user.id));

  expect([...fileUris]).toEqual([]);
});

test('text over 2,000 characters is kept and cannot be sent', async () => {
  await openThread();
  fireEvent.changeText(screen.getByLabelText('Write a message'), '🎸'.repeat(2001));

  expect(screen.getByText(/2001\/2000/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('another account on the same phone does not see a draft', async () => {
  const { thread } = await openThread();
  fireEvent.changeText(screen.getByLabelText('Write a message'), 'Private');
  screen.unmount();

  await openThread(thread);

  expect(screen.getByLabelText('Write a message')).toHaveDisplayValue('');
});

test('a message that arrives in the background is marked as read only on return', async () => {
  const { chat, thread, receiveMessage } = await openThread();
  await setAppState('background');
  await receiveMessage();
  await screen.findByText('Is the room free tonight?');
  expect(chat.markRead).not.toHaveBeenCalled();

  await setAppState('active');

  await waitFor(() =>
    expect(chat.markRead).toHaveBeenCalledWith({ conversation_id: thread.id, seq: 1 }),
  );
});

test('returning to the foreground reconnects at once', async () => {
  const { chat } = await openThread();
  await setAppState('background');
  chat.reconnect.mockClear();

  await setAppState('active');

  expect(chat.reconnect).toHaveBeenCalledTimes(1);
});

test('signing out closes the socket', async () => {
  const { chat } = await openThread();
  expect(chat.disconnect).not.toHaveBeenCalled();

  await act(async () => endSession());

  expect(chat.disconnect).toHaveBeenCalledTimes(1);
});

test('account:changed shows a suspension at once', async () => {
  const { api, chat } = await openThread();
  api.getMe.mockRejectedValue(new ApiError('suspended'));

  await act(async () => chat.emit('account:changed'));

  expect(await screen.findByText('Your account is suspended')).toBeOnTheScreen();
});

test('the notification permission is requested after the first message only', async () => {
  const denied = { authorizationStatus: AuthorizationStatus.DENIED };
  notifee.getNotificationSettings.mockResolvedValue(denied);
  notifee.requestPermission.mockResolvedValue(denied);
  await openThread();
  expect(notifee.requestPermission).not.toHaveBeenCalled();

  sendText('First');
  await screen.findByLabelText('Sent');
  sendText('Second');
  await waitFor(() => expect(screen.getAllByLabelText('Sent')).toHaveLength(2));

  expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
});

test('the phone displays a notification for every thread but the open one', async () => {
  const { api, thread, receiveMessage } = await openThread();
  const ofOpenThread = createNotification({ kind: 'message', ref_id: thread.id });
  const ofOtherThread = createNotification({ kind: 'message' });
  api.listNotifications.mockResolvedValue(aPage([ofOtherThread, ofOpenThread]));

  await receiveMessage();

  await waitFor(() => expect(notifee.displayNotification).toHaveBeenCalled());
  expect(notifee.displayNotification.mock.calls.map(([{ id }]) => id)).toEqual([ofOtherThread.id]);
});
