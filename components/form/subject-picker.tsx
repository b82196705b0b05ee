import { nameIn, SUBJECTS } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/hooks/use-language';
import { useOverlay } from '@/hooks/use-overlay';
import type { ControlProps } from './bind';
import { Field } from './field';
import { PickerBox } from './picker-box';
import { TermSheet } from './term-sheet';

/** One subject of a lesson: an id of `SUBJECTS`, or free text. Cleared, it is empty. */
export function SubjectPicker({
  value,
  onChange,
  ...field
}: ControlProps<string, string>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const sheet = useOverlay();
  return (
    <Field {...field}>
      <PickerBox
        label={field.label}
        icon="music-note"
        text={value && nameIn(SUBJECTS, value, language)}
        placeholder={t('composer.lesson.chooseSubject')}
        invalid={Boolean(field.error)}
        onPress={sheet.open}
        onClear={() => onChange('')}
      />
      <TermSheet
        single
        ownWords
        overlay={sheet}
        title={field.label}
        vocabulary={SUBJECTS}
        chosen={value ? [value] : []}
        onChange={([subject = '']) => onChange(subject)}
      />
    </Field>
  );
}
