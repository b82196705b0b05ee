import {
  PRESET_REASONS,
  problem,
  text,
  VERDICT_REASON_LIMIT,
  type PresetReason,
} from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { Bind } from '@/components/form/bind';
import { ChoiceChips } from '@/components/form/choice-chips';
import { SubmitButton } from '@/components/form/submit-button';
import { TextField } from '@/components/form/text-field';
import { space } from '@/constants/layout';
import { submitWith, useCheckedForm } from '@/hooks/use-checked-form';

const reasonSchema = z
  .object({
    preset: z.enum(PRESET_REASONS).nullable(),
    freeText: text({ max: VERDICT_REASON_LIMIT.max }),
  })
  .refine(({ preset, freeText }) => preset ?? freeText, {
    ...problem('required'),
    path: ['preset'],
  });

/** "Details are missing" suits only a post under review. */
const CONDUCT_REASONS = PRESET_REASONS.filter((reason) => reason !== 'incomplete');

export interface ReasonFormProps {
  presets?: readonly PresetReason[];
  hint?: string;
  submitLabel: string;
  onSubmit: (reason: string) => Promise<unknown>;
}

/** The content of a sheet that collects a reason: one of `presets`, or free text. */
export function ReasonForm({
  presets = CONDUCT_REASONS,
  hint,
  submitLabel,
  onSubmit,
}: ReasonFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useCheckedForm(reasonSchema, { preset: null, freeText: '' });
  const { control } = form;
  const submit = submitWith(form, ({ preset, freeText }) => {
    // A preset chosen after typing must not replace the text.
    if (preset && freeText) return onSubmit(`${t(`report.reasons.${preset}`)}: ${freeText}`);
    return onSubmit(preset ?? freeText);
  });
  const choices = presets.map((value) => ({ value, label: t(`report.reasons.${value}`) }));

  return (
    <View style={styles.form}>
      <Bind control={control} name="preset">
        {(field) => <ChoiceChips {...field} label={t('report.reason')} choices={choices} />}
      </Bind>
      <TextField
        control={control}
        name="freeText"
        label={t('report.ownWords')}
        hint={hint}
        limit={VERDICT_REASON_LIMIT.max}
        onChange={() => form.setValue('preset', null)}
        onSubmitEditing={submit}
      />
      <SubmitButton control={control} look="danger" label={submitLabel} onPress={submit} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.md, paddingHorizontal: space.md },
});
