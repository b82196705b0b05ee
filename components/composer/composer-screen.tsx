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

const PARAM_RULES = { kind: postKindSchema, profile: id, draft: id, edit: id, copy: id };

export function ComposerScreen(): ReactNode {
  const [{ kind, profile, draft, edit, copy }, changeParams] = useRouteParams(PARAM_RULES);
  if (draft) return <StoredDraftEditor key={draft} draftId={draft} />;
  if (edit) return <ExistingPostEditor key={`edit ${edit}`} postId={edit} mode="edit" />;
  if (copy) return <ExistingPostEditor key={`copy ${copy}`} postId={copy} mode="copy" />;
  if (kind) return <NewPostEditor key={kind} kind={kind} profileId={profile} />;
  return <KindPicker onChoose={(chosen) => changeParams({ kind: chosen })} />;
}

/** Starts as the member's profile `profileId`, or else as the acting profile. */
function NewPostEditor({ kind, profileId }: { kind: PostKind; profileId?: string }): ReactNode {
  const { user, profiles } = useMe();
  const actingProfile = useActingProfile();
  const profile = profiles.find((own) => own.id === profileId) ?? actingProfile;
  const [draft] = useState(() =>
    createDraft({ id: randomUUID(), userId: user.id, values: createEmptyValues(kind, profile) }),
  );
  return <DraftEditor initialDraft={draft} />;
}

function StoredDraftEditor({ draftId }: { draftId: string }): ReactNode {
  const userId = useMe().user.id;
  const [draft] = useState(() => listDrafts(userId).find((stored) => stored.id === draftId));
  return draft ? <DraftEditor initialDraft={draft} /> : <NotFoundScreen />;
}
