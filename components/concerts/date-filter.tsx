import { calendarDate } from '@tarima/contract';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { textIn, useFilterInput, type Filter, type Filtering } from '@/components/filters';
import type { ControlProps } from '@/components/form/bind';
import { DateTimePicker } from '@/components/form/date-time-picker';
import { useMinute } from '@/hooks/use-minute';
import { formatShortDate } from '@/utils/formats';

/** A browser reports a half-typed year as 0002. That stays in the input and filters nothing. */
function DateBound(field: ControlProps<string> & { min: string }): ReactNode {
  const input = useFilterInput(calendarDate, field);
  return <DateTimePicker {...field} {...input} mode="date" clearable />;
}

function DateRange({ values, onChange }: Filtering): ReactNode {
  const { t } = useTranslation();
  const today = dayjs(useMinute()).format('YYYY-MM-DD');
  const from = textIn(values, 'from');
  const to = textIn(values, 'to');
  return (
    <>
      <DateBound
        label={t('concerts.dates.from')}
        min={today}
        value={from}
        onChange={(date) => onChange({ from: date, period: undefined })}
      />
      <DateBound
        label={t('concerts.dates.to')}
        min={from ?? today}
        error={from && to && to < from ? t('concerts.dates.reversed') : undefined}
        value={to}
        onChange={(date) => onChange({ to: date, period: undefined })}
      />
    </>
  );
}

/** A range of days, both included. It replaces Tonight and This weekend. */
export function createDateFilter(label: string): Filter {
  return {
    label,
    icon: 'date-range',
    params: ['from', 'to'],
    describe(values, { t, language }) {
      const [from, to] = [textIn(values, 'from'), textIn(values, 'to')].map(
        (date) => date && formatShortDate(date, new Date(), language),
      );
      if (from && to) return from === to ? from : `${from} – ${to}`;
      if (from) return t('concerts.dates.fromDate', { date: from });
      return t('concerts.dates.toDate', { date: to ?? '' });
    },
    control: (filtering) => <DateRange {...filtering} />,
  };
}
