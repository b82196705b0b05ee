import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormBody } from '@/components/form/form-body';
import { FormFailure } from '@/components/form/form-failure';
import { Button, Screen, TopBar } from '@/components/ui';
import { space } from '@/constants/layout';
import { useIsPicking } from '@/hooks/use-attachment-picker';
import { submitWith } from '@/hooks/use-checked-form';
import { useFontScale } from '@/hooks/use-font-scale';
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

/** Two buttons of this width fit side by side in a window 320 wide. */
const MIN_BUTTON_WIDTH = 136;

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
  const fontScale = useFontScale();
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
  const buttonStyle = [styles.button, { flexBasis: MIN_BUTTON_WIDTH * fontScale }];
  const footer = (
    <>
      <FormFailure control={form.control} onRetry={submit} />
      <View style={styles.buttons}>
        {kind === 'marketplace' && !editedPost && (
          <Button
            look="tonal"
            label={t('composer.submitAndAdd')}
            disabled={isSubmitDisabled}
            onPress={submitAndListAnother}
            style={buttonStyle}
          />
        )}
        <Button
          label={t('composer.submit')}
          disabled={isSubmitDisabled}
          onPress={submit}
          style={buttonStyle}
        />
      </View>
    </>
  );
  return (
    <Screen>
      <FormProvider {...form}>
        <TopBar exit="close" title={t(editedPost ? 'composer.editPost' : 'composer.newPost')}>
          <PreviewButton profile={profile} />
        </TopBar>
        <FormBody footer={footer}>
          {editedPost && <ReviewNotice post={editedPost} />}
          <PostingProfile profile={profile} isFixed={isIdentityFixed}>
            <KindMenu isFixed={isIdentityFixed} />
          </PostingProfile>
          <KindFields key={kind} kind={kind} draft={draft} />
        </FormBody>
      </FormProvider>
      <DraftGuard draftId={draft.id} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: space.sm },
});
