import type { Post, Profile } from '@tarima/contract';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NotFoundScreen } from '@/components/shell/not-found-screen';
import { BlankSlate, NotLoaded, Screen, TopBar } from '@/components/ui';
import { useMe } from '@/contexts/member';
import { usePost } from '@/hooks/posts';
import { useFreshSnapshot } from '@/hooks/use-fresh-snapshot';
import { goBack } from '@/services/navigation';
import { findUnsentEdit } from '@/store/outbox';
import { createDraft, type Draft } from '@/utils/draft';
import { createCopyValues, createEditValues } from '@/utils/post-form-defaults';
import { ComposerSkeleton } from './composer-skeleton';
import { DraftEditor } from './draft-editor';

type Mode = 'edit' | 'copy';

interface SourcePost {
  post: Post;
  profile: Profile;
  mode: Mode;
}

/** An unsent edit of the same post is resumed, so that two edits never overwrite each other. */
function getInitialDraft({ post, profile, mode }: SourcePost): Draft {
  const identity = { id: randomUUID(), userId: profile.user_id };
  if (mode === 'copy') return createDraft({ ...identity, values: createCopyValues(post, profile) });

  const { id, reject_reason, concert } = post;
  const editedPost = { id, reject_reason, concert };
  return (
    findUnsentEdit(id) ??
    createDraft({ ...identity, editedPost, values: createEditValues(post, profile) })
  );
}

function SourcePostEditor(source: SourcePost): ReactNode {
  const [draft] = useState(() => getInitialDraft(source));
  return <DraftEditor initialDraft={draft} />;
}

export function ExistingPostEditor({ postId, mode }: { postId: string; mode: Mode }): ReactNode {
  const { t } = useTranslation();
  const { profiles } = useMe();
  const query = usePost(postId);
  const post = useFreshSnapshot(query);

  if (!post) {
    return (
      <Screen>
        <TopBar
          exit="close"
          title={t(mode === 'edit' ? 'composer.editPost' : 'composer.newPost')}
        />
        <NotLoaded query={query} skeleton={<ComposerSkeleton />} />
      </Screen>
    );
  }
  if (post.status === 'removed') {
    return (
      <Screen>
        <TopBar exit="close" />
        <BlankSlate
          icon="visibility-off"
          title={t('failures.post_removed')}
          action={{ label: t('states.goBack'), onPress: goBack }}
        />
      </Screen>
    );
  }
  const profile = profiles.find(({ id }) => id === post.profile_id);
  if (!profile) return <NotFoundScreen />;
  return <SourcePostEditor post={post} profile={profile} mode={mode} />;
}
