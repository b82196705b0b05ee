import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { deleteDraftFiles } from '@/services/draft-files';
import type { Draft } from '@/utils/draft';
import { deviceStorage } from './device-storage';

/** An incompatible change to `Draft` or `PostFormValues` needs a new version and `migrate` below. */
const DRAFT_FORMAT_VERSION = 1;

interface Outbox {
  /** The drafts of every account on this device. Queued drafts are sent in this order. */
  drafts: readonly Draft[];
}

export const useOutbox = create<Outbox>()(
  persist((): Outbox => ({ drafts: [] }), {
    name: 'tarima.outbox',
    version: DRAFT_FORMAT_VERSION,
    storage: deviceStorage(),
  }),
);

interface UploadProgress {
  attachmentId: string | null;
  /** From 0 to 1. */
  progress: number;
}

/** The one upload that is in flight. */
export const useUploadProgress = create<UploadProgress>(() => ({
  attachmentId: null,
  progress: 0,
}));

export function listDrafts(userId: string, { drafts } = useOutbox.getState()): Draft[] {
  return drafts.filter((draft) => draft.userId === userId);
}

export function findDraft(id: string, { drafts } = useOutbox.getState()): Draft | undefined {
  return drafts.find((draft) => draft.id === id);
}

/** Inserts or replaces `draft`, at the end of the sending order. */
export function saveDraft(draft: Draft): void {
  useOutbox.setState(({ drafts }) => ({
    drafts: [...drafts.filter(({ id }) => id !== draft.id), draft],
  }));
}

export function queueDraft(draft: Draft): void {
  saveDraft({ ...draft, status: 'queued', failure: null });
}

/** Does nothing if no draft has this `id`. */
export function updateDraft(id: string, changes: Partial<Draft>): void {
  useOutbox.setState(({ drafts }) => ({
    drafts: drafts.map((draft) => (draft.id === id ? { ...draft, ...changes } : draft)),
  }));
}

export function deleteDraft(id: string): void {
  useOutbox.setState(({ drafts }) => ({ drafts: drafts.filter((draft) => draft.id !== id) }));
  void deleteDraftFiles(id);
}

export function findUnsentEdit(postId: string): Draft | undefined {
  return useOutbox.getState().drafts.find(({ editedPost }) => editedPost?.id === postId);
}

export function requeueFailedDrafts(userId: string): void {
  for (const draft of listDrafts(userId)) {
    if (draft.status === 'failed') queueDraft(draft);
  }
}

export function deleteAccountDrafts(userId: string): void {
  for (const { id } of listDrafts(userId)) deleteDraft(id);
}
