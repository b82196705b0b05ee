import { RATING_TEXT_LENGTH, ratingInputSchema } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-field';
import { useActingProfile } from '@/contexts/member';
import { useRate } from '@/hooks/ratings';
import { submitWith } from '@/hooks/use-checked-form';
import type { Overlay } from '@/hooks/use-overlay';
import { useSheetForm } from '@/hooks/use-sheet-form';
import type { ProfileProps } from '../profile-props';
import { StarPicker } from './stars';

export function RateSheet({ profile, overlay }: ProfileProps & { overlay: Overlay }): ReactNode {
  const { t } = useTranslation();
  const author = useActingProfile().display_name;
  const rate = useRate(profile.id);
  const stars = profile.my_rating?.stars ?? 0;
  const text = profile.my_rating?.text ?? '';
  const form = useSheetForm(ratingInputSchema, { stars, text }, overlay.isOpen);
  const { control } = form;
  const { field: starsField } = useController({ control, name: 'stars' });

  const saveRating = submitWith(form, async (rating) => {
    await rate.mutateAsync(rating);
    overlay.close();
  });

  return (
    <FormSheet
      overlay={overlay}
      title={t('ratings.rateNamed', { name: profile.display_name })}
      control={control}
      submitButton={{ label: t('common.save'), disabled: !starsField.value, onPress: saveRating }}
    >
      <StarPicker value={starsField.value} onChange={starsField.onChange} />
      <TextField
        control={control}
        name="text"
        label={t('ratings.text')}
        hint={t('ratings.shownAs', { name: author })}
        limit={RATING_TEXT_LENGTH.max}
        multiline
      />
    </FormSheet>
  );
}
