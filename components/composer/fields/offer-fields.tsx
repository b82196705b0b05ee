import { OFFER_TITLE_LIMIT } from '@tarima/contract';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Bind } from '@/components/form/bind';
import { DateTimePicker } from '@/components/form/date-time-picker';
import { TextField } from '@/components/form/text-field';
import { usePostForm } from '@/hooks/use-post-form';

export function OfferFields(): ReactNode {
  const { t } = useTranslation();
  const { control } = usePostForm();
  return (
    <>
      <TextField
        control={control}
        name="offer.title"
        label={t('composer.offer.title')}
        placeholder={t('composer.offer.titleExample')}
        limit={OFFER_TITLE_LIMIT.max}
      />
      <Bind control={control} name="offer.valid_until">
        {(field) => (
          <DateTimePicker
            mode="date"
            label={t('composer.offer.validUntil')}
            min={dayjs().format('YYYY-MM-DD')}
            clearable
            {...field}
          />
        )}
      </Bind>
    </>
  );
}
