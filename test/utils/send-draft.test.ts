import { randomUUID } from 'node:crypto';
import { fieldProblem } from '@tarima/contract';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { ApiError } from '@/services/api-error';
import { sendDraft } from '@/services/send-draft';
import { createDraft } from '@/utils/draft';
import { createEmptyValues } from '@/utils/post-form-defaults';
import { aProfile } from '../stand-ins/records';

const createPhoto = (id) => ({ source: 'device', id, type: 'image', fileKey: id });

/** A draft with mocked services. Each `send` resumes from what the previous one recorded. */
function createSender({ photos = ['a', 'b'].map(createPhoto), editedPost = null } = {}) {
  const values = createEmptyValues('photo', aProfile());
  values.attachments.image = photos;
  let draft = createDraft({ id: randomUUID(), userId: randomUUID(), values, editedPost });
  const controller = new AbortController();
  const options = {
    api: {
      createPost: vi.fn(async () => ({ id: 'created' })),
      updatePost: vi.fn(async ({ params }) => params),
      copyMedia: vi.fn(async ({ params }) => ({ id: `copy-${params.id}` })),
    },
    media: { upload: vi.fn(async ({ uri }) => ({ id: `upload-${uri}` })) },
    signal: controller.signal,
    getFileUri: vi.fn(async (fileKey) => fileKey),
    onChange(changes) {
      draft = { ...draft, ...changes };
    },
    onProgress: vi.fn(),
  };
  return {
    ...options,
    controller,
    send: () => sendDraft(draft, options),
    setBody: (body) => options.onChange({ values: { ...values, body } }),
    listUploadedUris: () => options.media.upload.mock.calls.map(([{ uri }]) => uri),
  };
}

test('no post is created while an upload has failed', async () => {
  const { send, api, media } = createSender();
  media.upload.mockRejectedValueOnce(new ApiError('storage_unavailable'));

  expect(await send()).toMatchObject({ status: 'failed' });
  expect(api.createPost).not.toHaveBeenCalled();
});

test('a retry uploads only the files that had not finished', async () => {
  const { send, media, listUploadedUris } = createSender();
  media.upload
    .mockResolvedValueOnce({ id: 'upload-a' })
    .mockRejectedValueOnce(new ApiError('unreachable'));
  await send();
  await send();

  expect(listUploadedUris()).toEqual(['a', 'b', 'b']);
});

test('only the upload that the server reports missing is repeated', async () => {
  const { send, api, listUploadedUris } = createSender();
  const fields = { 'media_ids.1': fieldProblem('upload_missing') };
  api.createPost.mockRejectedValueOnce(new ApiError('invalid', fields));

  expect(await send()).toMatchObject({ status: 'sent' });
  expect(listUploadedUris()).toEqual(['a', 'b', 'b']);
});

test('a refused upload names its attachment', async () => {
  const { send, media } = createSender();
  media.upload.mockRejectedValueOnce(new ApiError('damaged_file'));

  const failure = { code: 'damaged_file', attachmentId: 'a' };
  expect(await send()).toMatchObject({ status: 'refused', failure });
});

test('a file that is gone from the device refuses the draft', async () => {
  const { send, getFileUri } = createSender();
  getFileUri.mockResolvedValueOnce(null);

  const failure = { code: 'file_missing', attachmentId: 'a' };
  expect(await send()).toMatchObject({ status: 'refused', failure });
});

test('a draft corrected after a refusal is created without a further update', async () => {
  const { send, api, setBody } = createSender();
  api.createPost.mockRejectedValueOnce(new ApiError('invalid', { body: fieldProblem('invalid') }));
  await send();
  setBody('Corrected');

  expect(await send()).toMatchObject({ status: 'sent' });
  expect(api.updatePost).not.toHaveBeenCalled();
});

test('an aborted attempt makes no further request', async () => {
  const { send, api, media, controller } = createSender();
  media.upload.mockImplementationOnce(async () => {
    controller.abort();
    return { id: 'upload-a' };
  });
  await send();

  expect(media.upload).toHaveBeenCalledOnce();
  expect(api.createPost).not.toHaveBeenCalled();
});

test("a copy takes copies of the original's files", async () => {
  const { send, api } = createSender({ photos: [{ source: 'post', id: 'a' }] });
  await send();

  expect(api.createPost.mock.lastCall[0].body.media_ids).toEqual(['copy-a']);
});

test("an edit keeps its post's files beside the new ones", async () => {
  const photos = [createPhoto('b'), { source: 'post', id: 'a' }];
  const { send, api } = createSender({ photos, editedPost: { id: 'edited' } });
  await send();

  expect(api.updatePost.mock.lastCall[0].body.media_ids).toEqual(['upload-b', 'a']);
});

test('any series of lost requests, lost responses and edits ends in one up-to-date post', async () => {
  const body = fc.constantFrom('first', 'second', 'third');
  const failedAttempts = fc.array(fc.record({ body, reachesServer: fc.boolean() }));

  const property = fc.asyncProperty(failedAttempts, body, async (attempts, finalBody) => {
    const { send, api, setBody } = createSender();
    const bodiesByPostId = new Map();
    async function createOnce({ idempotencyKey: id, body: input }) {
      if (!bodiesByPostId.has(id)) bodiesByPostId.set(id, input.body);
      return { id };
    }
    api.createPost.mockImplementation(createOnce);
    api.updatePost.mockImplementation(async ({ params, body: input }) => {
      bodiesByPostId.set(params.id, input.body);
    });

    for (const attempt of attempts) {
      api.createPost.mockImplementationOnce(async (request) => {
        if (attempt.reachesServer) await createOnce(request);
        throw new ApiError('unreachable');
      });
      setBody(attempt.body);
      await send();
    }
    setBody(finalBody);
    await send();

    expect([...bodiesByPostId.values()]).toEqual([finalBody]);
  });
  await fc.assert(property, { seed: 5 });
});
