import { screen } from '@testing-library/react-native';
import { openApp } from './open-app';

jest.mock('@/components/feed/feed-screen', () => ({
  FeedScreen() {
    throw new Error('render failed');
  },
}));

// React logs every error that a boundary catches.
beforeEach(() => void jest.spyOn(console, 'error').mockImplementation(() => undefined));

test('a render error is reported, and its screen offers Retry', async () => {
  const { crashes } = await openApp('/');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(crashes.report).toHaveBeenCalledWith(new Error('render failed'));
});
