import type { ErrorCode, FieldProblems, Post } from '@tarima/contract';
import type { PostFormValues } from './post-form';

export interface DraftFailure {
  readonly code: ErrorCode | 'unreachable' | 'unexpected' | 'file_missing';
  /** By path in the request body. */
  readonly fields: FieldProblems;
  /** The attachment that caused the failure, if one did. */
  readonly attachmentId?: string;
}

/** A post, or an edit of one, that the server has not acknowledged. Stored on the device. */
export interface Draft {
  /** Also the idempotency key of its create request. */
  readonly id: string;
  readonly userId: string;
  /** A `failed` draft can be sent again unchanged. A `refused` one needs changes first. */
  readonly status: 'editing' | 'queued' | 'failed' | 'refused';
  readonly failure: DraftFailure | null;
  readonly values: PostFormValues;
  /** The post that it updates, or null if it creates one. */
  readonly editedPost: Pick<Post, 'id' | 'reject_reason' | 'concert'> | null;
  /** The media id of each finished upload, by attachment id. */
  readonly mediaIds: Readonly<Partial<Record<string, string>>>;
  /** The distinct JSON bodies of create requests that the server may have applied. */
  readonly unconfirmedBodies: readonly string[];
}

export function createDraft(
  draft: Pick<Draft, 'id' | 'userId' | 'values'> & Partial<Pick<Draft, 'editedPost'>>,
): Draft {
  return {
    status: 'editing',
    failure: null,
    editedPost: null,
    mediaIds: {},
    unconfirmedBodies: [],
    ...draft,
  };
}
