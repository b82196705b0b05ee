import { LESSON_MODES, nameIn, SUBJECTS } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Bind, type Binding } from '@/components/form/bind';
import { Field } from '@/components/form/field';
import { PickerBox } from '@/components/form/picker-box';
import { TermSheet } from '@/components/form/term-sheet';
import { TownField } from '@/components/form/town-picker';
import { useLanguage } from '@/hooks/use-language';
import { useOverlay } from '@/hooks/use-overlay';
import { usePostForm } from '@/hooks/use-post-form';
import { ChoiceField } from './choice-field';
import { PriceField } from './price-field';

export function LessonFields(): ReactNode {
  const { t } = useTranslation();
  const { control } = usePostForm();
  return (
    <>
      <Bind control={control} name="lesson.subject">
        {(field) => <SubjectPicker {...field} />}
      </Bind>
      <ChoiceField
        name="lesson.mode"
        label={t('composer.lesson.mode')}
        values={LESSON_MODES}
        getLabel={(value) => t(`trade.mode.${value}`)}
      />
      <TownField
        control={control}
        name="lesson.city"
        idName="lesson.town_id"
        label={t('trade.city')}
      />
      <PriceField
        name="lesson.price_per_hour"
        currencyName="lesson.currency"
        label={t('composer.lesson.price')}
      />
    </>
  );
}

function SubjectPicker({ value, onChange, ...field }: Binding<string>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const sheet = useOverlay();
  const label = t('composer.lesson.subject');
  return (
    <Field label={label} {...field}>
      <PickerBox
        label={label}
        icon="music-note"
        text={value && nameIn(SUBJECTS, value, language)}
        placeholder={t('composer.lesson.chooseSubject')}
        invalid={Boolean(field.error)}
        onPress={sheet.open}
      />
      <TermSheet
        single
        ownWords
        overlay={sheet}
        title={label}
        vocabulary={SUBJECTS}
        chosen={value ? [value] : []}
        onChange={([subject = '']) => onChange(subject)}
      />
    </Field>
  );
}
