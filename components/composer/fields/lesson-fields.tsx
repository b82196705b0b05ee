import { LESSON_MODES } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Bind } from '@/components/form/bind';
import { SubjectPicker } from '@/components/form/subject-picker';
import { TownField } from '@/components/form/town-picker';
import { usePostForm } from '@/hooks/use-post-form';
import { ChoiceField } from './choice-field';
import { PriceField } from './price-field';

export function LessonFields(): ReactNode {
  const { t } = useTranslation();
  const { control } = usePostForm();
  return (
    <>
      <Bind control={control} name="lesson.subject">
        {({ onChange, ...field }) => (
          <SubjectPicker
            label={t('composer.lesson.subject')}
            onChange={(subject) => onChange(subject ?? '')}
            {...field}
          />
        )}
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
