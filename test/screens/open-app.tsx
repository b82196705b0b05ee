import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderRouter } from 'expo-router/testing-library';
import { Root } from '@/components/shell/root';
import { createAudioEngine } from '@/services/device-audio';
import { createNotifier } from '@/services/device-notifier';
import { createPlayer } from '@/services/player';
import { beginSession, endSession } from '@/store/session';
import { standInApi } from '../stand-ins/api';
import { standInAuth, TOKEN } from '../stand-ins/auth';
import { createChatStandIn } from '../stand-ins/chat';
import { standInLocation } from '../stand-ins/location';
import { standInMedia } from '../stand-ins/media';
import { aProfile, aUser } from '../stand-ins/records';

/** Renders the real routes at `url`, with stand-ins handed to the root in place of the services. */
export async function openApp(
  url,
  {
    signedIn = true,
    user = aUser(),
    profiles = [aProfile({ user_id: user.id, own: true })],
    messages = [],
    answers,
    whereabouts,
  } = {},
) {
  const store = { user, profiles, messages };
  const services = {
    api: standInApi(store, answers),
    auth: standInAuth(store),
    chat: createChatStandIn(store),
    crashes: { report: jest.fn() },
    location: standInLocation(whereabouts),
    media: standInMedia(),
    notifier: createNotifier(),
    player: createPlayer(createAudioEngine),
    sharing: {
      share: jest.fn(async () => 'offered'),
      shareFile: jest.fn(async () => undefined),
      shareText: jest.fn(async () => undefined),
    },
  };

  await AsyncStorage.clear();
  if (signedIn) beginSession({ token: TOKEN, user });
  else endSession();

  const wrapper = ({ children }) => <Root services={services}>{children}</Root>;
  renderRouter('./app', { initialUrl: url, wrapper });
  return { ...services, store };
}
