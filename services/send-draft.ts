import type { Media, Post, PostInput } from '@tarima/contract';
import type { Draft, DraftFailure } from '@/utils/draft';
import { buildPostInput, listAttachments, type Attachment } from '@/utils/post-form';
import type { Api } from './api';
import { ApiError, failedWith, isPassing } from './api-error';
import { FileMissingError, type MediaService } from './media';

interface SendOptions {
  readonly api: Pick<Api, 'createPost' | 'updatePost' | 'copyMedia'>;
  readonly media: Pick<MediaService, 'upload'>;
  readonly signal: AbortSignal;
  readonly getFileUri: (fileKey: string) => Promise<string | null>;
  /** Must store `changes`, so that a later attempt resumes from them. */
  readonly onChange: (changes: Partial<Draft>) => void;
  readonly onProgress: (attachmentId: string, progress: number) => void;
}

type SendResult =
  | { readonly status: 'sent'; readonly post: Post }
  | { readonly status: 'failed' | 'refused'; readonly failure: DraftFailure };

interface Attempt extends SendOptions {
  draft: Draft;
  /** The attachment whose upload is in flight. */
  attachmentId?: string;
}

function recordChanges(attempt: Attempt, changes: Partial<Draft>): void {
  if (attempt.signal.aborted) throw new Error(`Sending draft ${attempt.draft.id} was aborted`);
  attempt.draft = { ...attempt.draft, ...changes };
  attempt.onChange(changes);
}

async function uploadAttachment(attempt: Attempt, attachment: Attachment): Promise<Media> {
  const { api, media, draft, signal } = attempt;
  const options = { signal, idempotencyKey: `${draft.id}/${attachment.id}` };
  if (attachment.source === 'device') {
    const uri = await attempt.getFileUri(attachment.fileKey);
    if (!uri) throw new FileMissingError(attachment.fileKey);
    const onProgress = (progress: number): void => attempt.onProgress(attachment.id, progress);
    return media.upload({ uri, mimeType: attachment.mimeType }, { ...options, onProgress });
  }
  // An edit keeps its post's files. A new post needs copies, because a file belongs to one post.
  if (draft.editedPost) return attachment;
  return api.copyMedia({ params: { id: attachment.id }, ...options });
}

/** Uploads what earlier attempts did not, and returns the post's `media_ids`. */
async function uploadAttachments(attempt: Attempt): Promise<string[]> {
  const orderedIds: string[] = [];
  for (const attachment of listAttachments(attempt.draft.values)) {
    attempt.attachmentId = attachment.id;
    const { mediaIds } = attempt.draft;
    const mediaId = mediaIds[attachment.id] ?? (await uploadAttachment(attempt, attachment)).id;
    recordChanges(attempt, { mediaIds: { ...mediaIds, [attachment.id]: mediaId } });
    orderedIds.push(mediaId);
  }
  attempt.attachmentId = undefined;
  return orderedIds;
}

async function createPost(attempt: Attempt, body: PostInput): Promise<Post> {
  const { api, draft, signal } = attempt;
  const request = { body, signal, profileId: draft.values.profile_id };
  const unconfirmedBodies = [...new Set([...draft.unconfirmedBodies, JSON.stringify(body)])];
  recordChanges(attempt, { unconfirmedBodies });

  const post = await api.createPost({ ...request, idempotencyKey: draft.id }).catch((error) => {
    // The server answers a known key with its post, so this refusal proves that none exists.
    if (failedWith(error, 'invalid')) recordChanges(attempt, { unconfirmedBodies: [] });
    throw error;
  });
  // If the draft was edited after a lost response, `post` may have the earlier content.
  const mayBeStale = unconfirmedBodies.length > 1;
  return mayBeStale ? api.updatePost({ ...request, params: { id: post.id } }) : post;
}

async function uploadAndSave(attempt: Attempt): Promise<Post> {
  const { api, signal } = attempt;
  const { values, editedPost } = attempt.draft;
  const body = buildPostInput(values, await uploadAttachments(attempt));
  if (!editedPost) return createPost(attempt, body);
  const params = { id: editedPost.id };
  return api.updatePost({ params, body, signal, profileId: values.profile_id });
}

/** The ids of the attachments whose uploads the server has deleted as abandoned. */
function findExpiredUploads(draft: Draft, error: unknown): string[] {
  if (!failedWith(error, 'invalid')) return [];
  return listAttachments(draft.values)
    .filter((_attachment, index) => error.fields[`media_ids.${index}`]?.code === 'upload_missing')
    .map(({ id }) => id);
}

async function saveWithFreshUploads(attempt: Attempt): Promise<Post> {
  try {
    return await uploadAndSave(attempt);
  } catch (error) {
    const expiredIds = findExpiredUploads(attempt.draft, error);
    if (expiredIds.length === 0) throw error;
    const entries = Object.entries(attempt.draft.mediaIds);
    const mediaIds = Object.fromEntries(entries.filter(([id]) => !expiredIds.includes(id)));
    recordChanges(attempt, { mediaIds });
    return uploadAndSave(attempt);
  }
}

function describeFailure(error: unknown, attachmentId: string | undefined): SendResult {
  if (error instanceof FileMissingError || (attachmentId && failedWith(error, 'not_found'))) {
    return { status: 'refused', failure: { code: 'file_missing', fields: {}, attachmentId } };
  }
  if (!(error instanceof ApiError)) {
    return { status: 'failed', failure: { code: 'unexpected', fields: {} } };
  }
  const { code, fields } = error;
  const isRetryable = isPassing(error) || code === 'signed_out' || code === 'suspended';
  return isRetryable
    ? { status: 'failed', failure: { code, fields } }
    : { status: 'refused', failure: { code, fields, attachmentId } };
}

/** Uploads a draft's files and then saves its post. Safe to repeat: it never creates a second post. */
export async function sendDraft(draft: Draft, options: SendOptions): Promise<SendResult> {
  const attempt: Attempt = { ...options, draft };
  try {
    return { status: 'sent', post: await saveWithFreshUploads(attempt) };
  } catch (error) {
    return describeFailure(error, attempt.attachmentId);
  }
}
