import { PRESET_REASONS, problem, text, VERDICT_REASON_LIMIT } from '@tarima/contract';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { Bind } from '@/components/form/bind';
import { ChoiceChips } from '@/components/form/choice-chips';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-field';
import { Text } from '@/components/ui';
import { submitWith } from '@/hooks/use-checked-form';
import { useSheetForm } from '@/hooks/use-sheet-form';
import { closeReasonPrompt, useReasonPrompt } from '@/store/reason-prompt';
import { formatReason } from '@/utils/reasons';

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

/** Renders the prompt of `openReasonPrompt`. Mounted once, so that list cells need no sheet. */
export function ReasonSheet(): ReactNode {
  const { t } = useTranslation();
  const { isOpen, prompt } = useReasonPrompt();
  const form = useSheetForm(reasonSchema, { preset: null, freeText: '' }, isOpen);
  useEffect(() => closeReasonPrompt, []);
  if (!prompt) return null;

  const { title, hint, presets = CONDUCT_REASONS, submitLabel, onSubmit } = prompt;
  const choices = presets.map((value) => ({ value, label: formatReason(value, t) }));
  const submitReason = submitWith(form, async ({ preset, freeText }) => {
    // A preset chosen after typing must not replace the text.
    await onSubmit(
      preset && freeText ? `${formatReason(preset, t)}: ${freeText}` : (preset ?? freeText),
    );
    closeReasonPrompt();
  });

  return (
    <FormSheet
      overlay={{ isOpen, close: closeReasonPrompt }}
      title={title}
      control={form.control}
      submitButton={{ look: 'danger', label: submitLabel, onPress: submitReason }}
    >
      <Text variant="detail" tone="muted">
        {hint}
      </Text>
      <Bind control={form.control} name="preset">
        {(field) => <ChoiceChips {...field} label={t('report.reason')} choices={choices} />}
      </Bind>
      <TextField
        control={form.control}
        name="freeText"
        label={t('report.ownWords')}
        limit={VERDICT_REASON_LIMIT.max}
        onChange={() => form.setValue('preset', null)}
        multiline
        blurOnSubmit
        enterKeyHint="send"
        onSubmitEditing={submitReason}
        style={styles.input}
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  // One line that grows, so that the button stays in view on a small phone.
  input: { maxHeight: 140 },
});
