import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormBody } from '@/components/form/form-body';
import { SubmitButton } from '@/components/form/submit-button';
import { Button, Screen, TopBar } from '@/components/ui';
import { useIsPicking } from '@/hooks/use-attachment-picker';
import { submitWith } from '@/hooks/use-checked-form';
import { useOnline } from '@/hooks/use-online';
import { applyValues, useDraftForm } from '@/hooks/use-post-form';
import { goBack } from '@/services/navigation';
import { queueDraft } from '@/store/outbox';
import { toast } from '@/store/toasts';
import { createDraft, type Draft } from '@/utils/draft';
import { listAttachments, type PostFormValues } from '@/utils/post-form';
import { createNextListingValues } from '@/utils/post-form-defaults';
import { DraftGuard } from './draft-guard';
import { KindFields } from './fields/kind-fields';
import { KindMenu } from './kind-menu';
import { PostingProfile, usePostingProfile } from './posting-profile';
import { PreviewButton } from './preview';
import { ReviewNotice } from './review-notice';

export function DraftEditor({ initialDraft }: { initialDraft: Draft }): ReactNode {
  const [draft, setDraft] = useState(initialDraft);
  return <DraftForm key={draft.id} draft={draft} onNextDraft={setDraft} />;
}

interface DraftFormProps {
  draft: Draft;
  onNextDraft: (draft: Draft) => void;
}

function DraftForm({ draft, onNextDraft }: DraftFormProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const isPicking = useIsPicking(draft.id);
  const [isQueued, setQueued] = useState(false);
  const form = useDraftForm(draft, !isQueued);
  const profile = usePostingProfile(form);
  const kind = useWatch({ control: form.control, name: 'kind' });
  const { editedPost } = draft;
  // A post cannot change its kind or profile, and after a lost response one may already exist.
  const isIdentityFixed = editedPost !== null || draft.unconfirmedBodies.length > 0;

  // An effect, because `DraftGuard` must have rendered as inactive before the screen is left.
  useEffect(() => {
    if (!isQueued) return;
    // An edit returns to where it began, unless it has uploads, whose progress Feed shows.
    const hasUploads = listAttachments(form.getValues()).some(({ source }) => source === 'device');
    if (editedPost && !hasUploads) goBack();
    else router.dismissTo('/');
  }, [isQueued, editedPost, form]);

  function queueValues(values: PostFormValues): void {
    queueDraft(applyValues(draft, { ...values, profile_id: profile.id }));
    if (!isOnline) toast.info(t('outbox.offline'));
  }

  const submit = submitWith(form, async (values) => {
    queueValues(values);
    setQueued(true);
  });

  const submitAndListAnother = submitWith(form, async (values) => {
    queueValues(values);
    const { userId } = draft;
    onNextDraft(createDraft({ id: randomUUID(), userId, values: createNextListingValues(values) }));
  });

  const isSubmitDisabled = isPicking || isQueued;
  const submitButton = (
    <SubmitButton
      control={form.control}
      label={t('composer.submit')}
      disabled={isSubmitDisabled}
      onPress={submit}
    />
  );
  return (
    <Screen>
      <FormProvider {...form}>
        <TopBar exit="close" title={t(editedPost ? 'composer.editPost' : 'composer.newPost')}>
          <PreviewButton profile={profile} />
        </TopBar>
        <FormBody footer={submitButton}>
          {editedPost && <ReviewNotice post={editedPost} />}
          <PostingProfile profile={profile} isFixed={isIdentityFixed}>
            <KindMenu isFixed={isIdentityFixed} />
          </PostingProfile>
          <KindFields key={kind} kind={kind} draft={draft} />
          {kind === 'marketplace' && !editedPost && (
            <Button
              look="tonal"
              icon="library-add"
              label={t('composer.submitAndAdd')}
              disabled={isSubmitDisabled}
              onPress={submitAndListAnother}
            />
          )}
        </FormBody>
      </FormProvider>
      <DraftGuard draftId={draft.id} />
    </Screen>
  );
}
