import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildPost } from '../stand-ins/posts';
import { aPage, aUser } from '../stand-ins/records';
import { openApp } from './open-app';

const buildPendingPost = (changes) =>
  buildPost({ status: 'pending', reviewed_at: null, published_at: null, ...changes });

function openQueue(posts) {
  return openApp('/admin/queue', {
    user: aUser({ role: 'admin' }),
    answers: {
      listQueue: () => aPage(posts),
      getQueueSummary: () => ({ count: posts.length, oldest_at: null, concerts_soon: 0 }),
      approvePost: () => ({ ...posts[0], status: 'approved' }),
      rejectPost: () => ({ ...posts[0], status: 'rejected' }),
    },
  });
}

test('Approve sends the revision on screen and shows the next post', async () => {
  const editedPost = buildPendingPost({ body: 'First post', revision: 3 });
  const { api } = await openQueue([editedPost, buildPendingPost({ body: 'Second post' })]);

  fireEvent.press(await screen.findByRole('button', { name: 'Approve' }));

  expect(await screen.findByText('Second post')).toBeOnTheScreen();
  await waitFor(() =>
    expect(api.approvePost).toHaveBeenCalledWith({
      params: { id: editedPost.id },
      body: { revision: 3 },
    }),
  );
});

test('a preset reason rejects in one tap', async () => {
  const post = buildPendingPost();
  const { api } = await openQueue([post]);

  fireEvent.press(await screen.findByRole('button', { name: 'Spam' }));

  await waitFor(() =>
    expect(api.rejectPost).toHaveBeenCalledWith({
      params: { id: post.id },
      body: { revision: 1, reason: 'spam' },
    }),
  );
});

test('a member is refused before the queue is requested', async () => {
  const { api } = await openApp('/admin/queue');

  expect(await screen.findByText('For administrators only')).toBeOnTheScreen();
  expect(api.listQueue).not.toHaveBeenCalled();
});
