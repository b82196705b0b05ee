import { profileInputSchema, type CheckedProfile } from '@tarima/contract';
import { useFormContext } from 'react-hook-form';
import type { ProfileValues } from '@/utils/profile-values';
import { useHomeCountry } from './towns';
import { useCheckedForm, type CheckedForm } from './use-checked-form';
import { usePictureUploads, type PictureUploads } from './use-picture-uploads';

export type ProfileForm = CheckedForm<ProfileValues, CheckedProfile>;
export type PictureSlot = 'avatar_id' | 'cover_id' | 'photo_ids';
export type ProfileUploads = PictureUploads<PictureSlot>;

/** Sets several values as the member's own doing, so that faults about them are judged again. */
export function fillIn(form: ProfileForm, changes: Partial<ProfileValues>): void {
  for (const name of Object.keys(changes) as (keyof ProfileValues)[]) {
    const shouldValidate = form.getFieldState(name).invalid;
    form.setValue(name, changes[name], { shouldDirty: true, shouldValidate });
  }
}

export function useProfileForm(start: ProfileValues): {
  form: ProfileForm;
  uploads: ProfileUploads;
} {
  const country = useHomeCountry();
  const form: ProfileForm = useCheckedForm<ProfileValues, CheckedProfile>(profileInputSchema, {
    country,
    ...start,
  });
  const uploads = usePictureUploads<PictureSlot>((slot, picture) => {
    const { pictures = [], photo_ids = [] } = form.getValues();
    fillIn(form, {
      pictures: [...pictures, picture],
      [slot]: slot === 'photo_ids' ? [...photo_ids, picture.id] : picture.id,
    });
  });
  return { form, uploads };
}

/** The profile's form, from any of its parts. */
export function useEnclosingForm(): ProfileForm {
  return useFormContext();
}
