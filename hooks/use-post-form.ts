import { useEffect } from 'react';
import { useFormContext } from 'react-hook-form';
import { ApiError } from '@/services/api-error';
import { deleteDraft, findDraft, saveDraft, updateDraft } from '@/store/outbox';
import type { Draft } from '@/utils/draft';
import { hasContent, type PostFormValues } from '@/utils/post-form';
import { createPostFormSchema, mapProblemsToForm } from '@/utils/post-form-schema';
import { submitWith, useCheckedForm, type CheckedForm } from './use-checked-form';

export type PostForm = CheckedForm<PostFormValues>;

/** `draft` with new `values`, and with the uploads and requests that the outbox has recorded for it. */
export function applyValues(draft: Draft, values: PostFormValues): Draft {
  return { ...(findDraft(draft.id) ?? draft), values, status: 'editing', failure: null };
}

/** Stores each change, so that a crash, a restart or a 401 loses no input. */
function startAutosave(form: PostForm, draft: Draft): () => void {
  let savedJson = JSON.stringify(draft.values);
  return form.subscribe({
    formState: { values: true },
    callback({ values }) {
      const json = JSON.stringify(values);
      if (json === savedJson) return;
      savedJson = json;
      // The form mutates `values` in place, so the store gets a copy.
      if (hasContent(values)) saveDraft(applyValues(draft, JSON.parse(json)));
      else if (findDraft(draft.id)) deleteDraft(draft.id);
    },
  });
}

/** Shows the server's refusal of `draft` as the outcome of a submit, at the fields that it names. */
function showRefusal(form: PostForm, { failure, values }: Draft): void {
  if (failure?.code !== 'invalid') return;
  const error = new ApiError(failure.code, mapProblemsToForm(failure.fields, values));
  submitWith(form, () => Promise.reject(error))();
}

/** The form of one draft, which stays out of the sending queue while `isEditing`. */
export function useDraftForm(draft: Draft, isEditing: boolean): PostForm {
  const schema = createPostFormSchema(draft.editedPost?.concert?.local_starts_at);
  const form = useCheckedForm(schema, draft.values);

  useEffect(() => {
    if (!isEditing) return undefined;
    updateDraft(draft.id, { status: 'editing', failure: null });
    showRefusal(form, draft);
    return startAutosave(form, draft);
  }, [form, draft, isEditing]);

  return form;
}

/** The Composer's form, from any of its fields. */
export function usePostForm(): PostForm {
  return useFormContext();
}
