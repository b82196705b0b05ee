import type { MediaType } from '@tarima/contract';
import { useController, useWatch } from 'react-hook-form';
import type { FieldProps } from '@/components/form/field';
import { useAttachmentPicker } from '@/hooks/use-attachment-picker';
import { usePostForm } from '@/hooks/use-post-form';
import { formatDraftFailure } from '@/services/failure-text';
import type { MediaSource } from '@/services/media';
import type { Draft } from '@/utils/draft';
import { moveItem, removedAt } from '@/utils/lists';
import { countRemainingFiles, type Attachment } from '@/utils/post-form';
import type { EditableList } from './item-menu';

interface AttachmentList extends EditableList, Pick<FieldProps, 'error'> {
  attachments: Attachment[];
  fieldRef: FieldProps['ref'];
  /** How many more files can be added. */
  remainingCount: number;
  /** Whether `pick` replaces the list's only file, instead of adding one. */
  canReplace: boolean;
  isPicking: boolean;
  pick: (source: MediaSource) => void;
}

/** The draft's files of one `type`: at most `maxCount`, within the limit of the post's kind. */
export function useAttachmentList(
  { id: draftId, failure }: Draft,
  type: MediaType,
  maxCount = Infinity,
): AttachmentList {
  const { control, getValues } = usePostForm();
  const name = `attachments.${type}` as const;
  const { field, fieldState } = useController({ control, name });
  const { value: attachments, onChange, ref: fieldRef } = field;
  const remainingInPost = useWatch({ control, compute: countRemainingFiles });
  const remainingCount = Math.min(remainingInPost, maxCount - attachments.length);
  const canReplace = maxCount === 1 && attachments.length === 1;
  const picker = useAttachmentPicker({
    draftId,
    type,
    limit: canReplace ? 1 : remainingCount,
    onPicked: (attachment) =>
      onChange(canReplace ? [attachment] : [...getValues(name), attachment]),
  });
  const hasRefusedFile = failure && attachments.some(({ id }) => id === failure.attachmentId);

  return {
    attachments,
    fieldRef,
    error: hasRefusedFile ? formatDraftFailure(failure) : fieldState.error?.message,
    count: attachments.length,
    remainingCount,
    canReplace,
    isPicking: picker.isPending,
    pick: picker.mutate,
    move: (fromIndex, toIndex) => onChange(moveItem(attachments, fromIndex, toIndex)),
    remove: (index) => onChange(removedAt(attachments, index)),
  };
}
