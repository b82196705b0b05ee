import { RATING_TEXT_LENGTH, ratingInputSchema } from '@tarima/contract';
import { useEffect, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SubmitButton } from '@/components/form/submit-button';
import { TextField } from '@/components/form/text-field';
import { Sheet } from '@/components/ui';
import { space } from '@/constants/layout';
import { useActingProfile } from '@/contexts/member';
import { useRate } from '@/hooks/ratings';
import { submitWith, useCheckedForm } from '@/hooks/use-checked-form';
import type { Overlay } from '@/hooks/use-overlay';
import type { ProfileProps } from '../profile-props';
import { StarPicker } from './stars';

/** The form outlives the sheet, so closing that by accident loses nothing. */
export function RateSheet({ profile, overlay }: ProfileProps & { overlay: Overlay }): ReactNode {
  const { t } = useTranslation();
  const author = useActingProfile().display_name;
  const rate = useRate(profile.id);
  const stars = profile.my_rating?.stars ?? 0;
  const text = profile.my_rating?.text ?? '';
  const form = useCheckedForm(ratingInputSchema, { stars, text });
  const { control, reset } = form;
  const { field: chosen } = useController({ control, name: 'stars' });
  useEffect(() => reset({ stars, text }), [reset, stars, text]);

  const save = submitWith(form, async (rating) => {
    await rate.mutateAsync(rating);
    overlay.close();
  });

  return (
    <Sheet
      overlay={overlay}
      title={t('ratings.rateNamed', { name: profile.display_name })}
      footer={
        <SubmitButton
          control={control}
          label={t('common.save')}
          disabled={!chosen.value}
          onPress={save}
        />
      }
    >
      <View style={styles.form}>
        <StarPicker value={chosen.value} onChange={chosen.onChange} />
        <TextField
          control={control}
          name="text"
          label={t('ratings.text')}
          hint={t('ratings.shownAs', { name: author })}
          limit={RATING_TEXT_LENGTH.max}
          multiline
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.md, paddingHorizontal: space.md, paddingBottom: space.sm },
});
