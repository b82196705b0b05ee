import type { CheckedProfile, Profile } from '@tarima/contract';
import type { PropsWithChildren, ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormBody } from '@/components/form/form-body';
import { SubmitButton } from '@/components/form/submit-button';
import { Notice } from '@/components/ui';
import { SoughtFields } from '@/contexts/sought-fields';
import { submitWith } from '@/hooks/use-checked-form';
import type { ProfileForm, ProfileUploads } from '@/hooks/use-profile-form';
import { useSoughtFields } from '@/hooks/use-sought-fields';
import { failureText } from '@/services/failure-text';
import { CardPreview } from './card-preview';
import { essentialFields, Essentials } from './essentials';
import { FoldedParts } from './folded-parts';
import { useParts } from './parts';

interface ProfileFormBodyProps {
  form: ProfileForm;
  uploads: ProfileUploads;
  /** The profile as the server has it, if it does. */
  saved: Profile | undefined;
  /** The path or the key of a field to unfold and scroll to. */
  opensAt?: string;
  submitLabel: string;
  onSave: (profile: CheckedProfile) => Promise<void>;
}

/** The form of any type, for setting it up and for editing it. Its children come first. */
export function ProfileFormBody({
  form,
  uploads,
  saved,
  opensAt,
  submitLabel,
  onSave,
  children,
}: PropsWithChildren<ProfileFormBodyProps>): ReactNode {
  const { t } = useTranslation();
  const type = form.getValues('type');
  const parts = useParts(type, uploads);
  const paths = [
    ...essentialFields(type),
    ...parts.flatMap(({ fields }) => fields.map(({ path }) => path)),
  ];
  const start = paths.find((path) => path === opensAt || path === `details.${opensAt}`);
  const sought = useSoughtFields(form, paths, start);

  const failed = uploads.unfinished.filter(({ error }) => error);
  const isSending = uploads.unfinished.length > failed.length;
  const footer = (
    <>
      {failed[0] && (
        <Notice
          look="danger"
          icon="broken-image"
          message={t('profileForm.pictures.failed', { reason: failureText(failed[0].error) })}
          action={{ label: t('common.retry'), onPress: () => failed.forEach(uploads.retry) }}
        />
      )}
      <SubmitButton
        control={form.control}
        label={isSending ? t('profileForm.pictures.sending') : submitLabel}
        disabled={uploads.unfinished.length > 0}
        onPress={submitWith(form, onSave)}
      />
    </>
  );
  return (
    <FormProvider {...form}>
      <SoughtFields value={sought}>
        <FormBody footer={footer}>
          {children}
          <CardPreview saved={saved} />
          <Essentials type={type} />
          <FoldedParts parts={parts} />
        </FormBody>
      </SoughtFields>
    </FormProvider>
  );
}
