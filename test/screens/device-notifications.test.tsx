import notifee, { AndroidImportance, EventType } from '@notifee/react-native';
import { act, screen, waitFor } from '@testing-library/react-native';
import { BackgroundTaskResult } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { ApiError } from '@/services/api-error';
import { registerBackgroundFetch } from '@/services/background-fetch';
import { endSession } from '@/store/session';
import { createNotification } from '../stand-ins/chat-records';
import { aPage } from '../stand-ins/records';
import { openApp } from './open-app';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  BackgroundTaskStatus: { Restricted: 1, Available: 2 },
  getStatusAsync: async () => 2,
  registerTaskAsync: jest.fn(),
}));

async function openFeed() {
  const app = await openApp('/');
  await waitFor(() => expect(app.api.listNotifications).toHaveBeenCalled());
  await screen.findByRole('button', { name: 'Notifications' });
  await registerBackgroundFetch(app);
  const setUnread = (...notifications) =>
    app.api.listNotifications.mockResolvedValue(aPage(notifications));
  return {
    ...app,
    setUnread,
    runBackgroundTask: defineTask.mock.lastCall[1],
    async receiveNotification(notification) {
      setUnread(notification);
      await act(async () => app.chat.emit('notification:new', notification));
      await waitFor(() => expect(notifee.displayNotification).toHaveBeenCalled());
    },
  };
}

const getDisplayed = () =>
  notifee.displayNotification.mock.calls.map(([notification]) => notification);
const createPress = (notification) => ({ type: EventType.PRESS, detail: { notification } });

beforeEach(() => jest.clearAllMocks());

test('a message is displayed on a channel of high importance', async () => {
  const app = await openFeed();
  await app.receiveNotification(createNotification({ kind: 'message' }));

  expect(getDisplayed()).toMatchObject([
    { title: 'DJ Ben sent you a message', android: { channelId: 'messages' } },
  ]);
  expect(notifee.createChannel.mock.lastCall).toMatchObject([
    { id: 'messages', importance: AndroidImportance.HIGH },
  ]);
});

test('members’ text is escaped on Android, where Notifee renders HTML', async () => {
  const app = await openFeed();
  await app.receiveNotification(
    createNotification({ kind: 'comment', comment: { body: 'R&B <3' } }),
  );

  expect(getDisplayed()[0].body).toBe(Platform.OS === 'android' ? 'R&amp;B &lt;3' : 'R&B <3');
});

test('the background task displays a notification once, however often it runs', async () => {
  const app = await openFeed();
  app.setUnread(createNotification());

  await Promise.all([app.runBackgroundTask(), app.runBackgroundTask()]);
  await app.runBackgroundTask();

  expect(getDisplayed()).toHaveLength(1);
});

test('the background task skips what the socket has announced', async () => {
  const app = await openFeed();
  await app.receiveNotification(createNotification());

  await app.runBackgroundTask();

  expect(getDisplayed()).toHaveLength(1);
});

test('a notification that has grown replaces its earlier version', async () => {
  const app = await openFeed();
  const notification = createNotification();
  await app.receiveNotification(notification);

  app.setUnread({ ...notification, actor_count: 3, created_at: '2027-01-01T11:00:00.000Z' });
  await app.runBackgroundTask();

  expect(getDisplayed()[1]).toMatchObject({
    id: notification.id,
    title: 'DJ Ben and 2 others started following you',
  });
});

test('the background task fails without a crash report when the server is unreachable', async () => {
  const app = await openFeed();
  app.api.listNotifications.mockRejectedValue(new ApiError('unreachable'));

  expect(await app.runBackgroundTask()).toBe(BackgroundTaskResult.Failed);
  expect(app.crashes.report).not.toHaveBeenCalled();
});

test('a notification that was read on another device is dismissed', async () => {
  const app = await openFeed();
  const [unread, read] = [createNotification(), createNotification()];
  notifee.cancelDisplayedNotification.mockClear();
  notifee.getDisplayedNotifications.mockResolvedValueOnce([
    { notification: unread },
    { notification: read },
  ]);
  app.setUnread(unread);

  await act(async () => app.chat.emit('notification:changed'));

  await waitFor(() => expect(notifee.cancelDisplayedNotification.mock.calls).toEqual([[read.id]]));
});

test('signing out dismisses the displayed notifications', async () => {
  await openFeed();
  notifee.getDisplayedNotifications.mockResolvedValueOnce([{ notification: { id: 'displayed' } }]);

  await act(async () => endSession());

  expect(notifee.cancelDisplayedNotification).toHaveBeenCalledWith('displayed');
});

test('a press in the background opens the subject and marks the notification as read', async () => {
  const app = await openFeed();
  const notification = createNotification({ kind: 'ticket_answered' });
  await app.receiveNotification(notification);

  await act(() => notifee.onBackgroundEvent.mock.lastCall[0](createPress(getDisplayed()[0])));

  await waitFor(() => expect(app.api.listOwnTickets).toHaveBeenCalled());
  expect(app.api.readNotification).toHaveBeenCalledWith({ params: { id: notification.id } });
});

test('the press that launched the app opens the subject', async () => {
  const notification = { data: createNotification({ kind: 'ticket_answered' }) };
  if (Platform.OS === 'android')
    notifee.getInitialNotification.mockResolvedValueOnce({ notification });
  else
    notifee.onForegroundEvent.mockImplementationOnce((listener) =>
      listener(createPress(notification)),
    );

  const { api } = await openApp('/');

  await waitFor(() => expect(api.listOwnTickets).toHaveBeenCalled());
});
