import { id, postKindSchema, type PostKind } from '@tarima/contract';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { NotFoundScreen } from '@/components/shell/not-found-screen';
import { useActingProfile, useMe } from '@/contexts/member';
import { useRouteParams } from '@/hooks/use-route-params';
import { listDrafts } from '@/store/outbox';
import { createDraft } from '@/utils/draft';
import { createEmptyValues } from '@/utils/post-form-defaults';
import { DraftEditor } from './draft-editor';
import { ExistingPostEditor } from './existing-post-editor';
import { KindPicker } from './kind-picker';

const PARAM_RULES = { kind: postKindSchema, draft: id, edit: id, copy: id };

export function ComposerScreen(): ReactNode {
  const [{ kind, draft, edit, copy }, changeParams] = useRouteParams(PARAM_RULES);
  if (draft) return <StoredDraftEditor key={draft} draftId={draft} />;
  if (edit) return <ExistingPostEditor key={`edit ${edit}`} postId={edit} mode="edit" />;
  if (copy) return <ExistingPostEditor key={`copy ${copy}`} postId={copy} mode="copy" />;
  if (kind) return <NewPostEditor key={kind} kind={kind} />;
  return <KindPicker onChoose={(chosen) => changeParams({ kind: chosen })} />;
}

function NewPostEditor({ kind }: { kind: PostKind }): ReactNode {
  const userId = useMe().user.id;
  const profile = useActingProfile();
  const [draft] = useState(() =>
    createDraft({ id: randomUUID(), userId, values: createEmptyValues(kind, profile) }),
  );
  return <DraftEditor initialDraft={draft} />;
}

function StoredDraftEditor({ draftId }: { draftId: string }): ReactNode {
  const userId = useMe().user.id;
  const [draft] = useState(() => listDrafts(userId).find((stored) => stored.id === draftId));
  return draft ? <DraftEditor initialDraft={draft} /> : <NotFoundScreen />;
}
