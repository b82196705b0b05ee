import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { ApiError } from '@/services/api-error';
import { createNotification } from '../stand-ins/chat-records';
import { buildComment, buildPost, buildRepost } from '../stand-ins/posts';
import { aPage } from '../stand-ins/records';
import { openApp } from './open-app';

const LIKED = { liked: true, like_count: 1 };

function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve, reject) => Object.assign(deferred, { resolve, reject }));
  return deferred;
}

async function openFeed(posts, answers) {
  const app = await openApp('/', { answers: { listFeed: () => aPage(posts), ...answers } });
  await screen.findAllByLabelText('Like, 0 likes');
  return app;
}

const pressLike = () => fireEvent.press(screen.getAllByLabelText(/^Like,/)[0]);
const pullToRefresh = () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

afterEach(() => act(() => onlineManager.setOnline(true)));

test('a like shows on the post and on its repost before the server responds', async () => {
  const post = buildPost();
  await openFeed([buildRepost(post), post], { likePost: () => createDeferred().promise });

  pressLike();

  await waitFor(() => expect(screen.getAllByLabelText('Like, 1 like')).toHaveLength(2));
});

test('a refused like rolls back', async () => {
  const response = createDeferred();
  await openFeed([buildPost()], { likePost: () => response.promise });
  pressLike();
  await screen.findByLabelText('Like, 1 like');

  response.reject(new ApiError('not_found'));

  expect(await screen.findByLabelText('Like, 0 likes')).not.toBeChecked();
});

test('a like survives an older feed response that arrives after it', async () => {
  const post = buildPost();
  const { api } = await openFeed([post], { likePost: () => ({ ...LIKED, like_count: 7 }) });
  const staleResponse = createDeferred();
  api.listFeed.mockReturnValueOnce(staleResponse.promise);
  pullToRefresh();
  pressLike();
  await screen.findByLabelText('Like, 7 likes');

  staleResponse.resolve(aPage([{ ...post, comment_count: 3 }]));

  await screen.findByLabelText('Comment, 3 comments');
  expect(screen.getByLabelText('Like, 7 likes')).toBeChecked();
});

test('pulling down shows posts that were published meanwhile', async () => {
  const posts = [buildPost()];
  await openFeed(posts);

  posts.unshift(buildPost({ body: 'Sold out' }));
  pullToRefresh();

  expect(await screen.findByText('Sold out')).toBeOnTheScreen();
});

test('offline, a cached post still opens in Post Detail', async () => {
  const { api } = await openFeed([buildPost()]);
  act(() => onlineManager.setOnline(false));

  fireEvent.press(screen.getByLabelText('Comment, 0 comments'));

  expect(await screen.findByText('Comments')).toBeOnTheScreen();
  expect(screen.getByText('New single on Friday')).toBeOnTheScreen();
  expect(api.getPost).not.toHaveBeenCalled();
});

test('a comment that failed is sent again with the same idempotency key', async () => {
  const post = buildPost();
  const createComment = () => Promise.reject(new ApiError('unreachable'));
  const { api } = await openApp(`/post/${post.id}`, {
    answers: { getPost: () => post, createComment },
  });

  fireEvent.changeText(await screen.findByLabelText('Add a comment'), 'See you there');
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  await waitFor(() => expect(api.createComment).toHaveBeenCalledTimes(2));
  const [[first], [second]] = api.createComment.mock.calls;
  expect(first.idempotencyKey).toEqual(expect.any(String));
  expect(second).toEqual(first);
});

test("a comment's notification adds it to the open thread", async () => {
  const post = buildPost();
  const { api, chat } = await openApp(`/post/${post.id}`, { answers: { getPost: () => post } });
  await screen.findByText(/^No comments yet/);

  api.listComments.mockResolvedValue(aPage([buildComment(post, 'See you there')]));
  const notification = createNotification({ kind: 'comment', ref_id: post.id });
  await act(async () => chat.emit('notification:new', notification));

  expect(await screen.findByText('See you there')).toBeOnTheScreen();
});
