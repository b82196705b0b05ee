import { WEEKDAYS, type Weekday } from '@tarima/contract';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { textIn, type Filter, type Filtering } from '@/components/filters';
import { ChoiceChips } from '@/components/form/choice-chips';
import { DateTimePicker } from '@/components/form/date-time-picker';
import { Chip } from '@/components/ui';
import { useFormats } from '@/hooks/use-formats';
import { useMinute } from '@/hooks/use-minute';
import { capitalizeText, formatsFor } from '@/utils/formats';
import { without, type Params } from '@/utils/params';
import { EVENING_TIME, getTonightParams, listWeekdaysFrom, OPEN_PARAMS } from '@/utils/search';

function dayIn(values: Params): Weekday | undefined {
  return WEEKDAYS.find((day) => day === values.open_day);
}

function OpenControl({ values, onChange }: Filtering): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const week = listWeekdaysFrom(new Date());
  const day = dayIn(values);
  const ways = { now: { open_now: true }, later: { open_day: week[0], open_time: EVENING_TIME } };

  return (
    <>
      <ChoiceChips
        label={t('discover.filters.open')}
        choices={[
          { value: 'now', label: t('discover.filters.now') },
          { value: 'later', label: t('discover.filters.later') },
        ]}
        value={day ? 'later' : values.open_now ? 'now' : null}
        onChange={(way) => onChange({ ...without(OPEN_PARAMS), ...(way && ways[way]) })}
      />
      {day && (
        <>
          <ChoiceChips
            required
            label={t('discover.filters.day')}
            choices={week.map((value, index) => ({
              value,
              label:
                index === 0
                  ? t('discover.filters.today')
                  : capitalizeText(formats.weekday(value, 'short')),
            }))}
            value={day}
            onChange={(open_day) => onChange({ open_day })}
          />
          <DateTimePicker
            mode="time"
            label={t('discover.filters.time')}
            value={textIn(values, 'open_time')}
            onChange={(open_time) => onChange({ open_time })}
          />
        </>
      )}
    </>
  );
}

export function openFilter(t: TFunction): Filter {
  return {
    label: t('discover.filters.open'),
    icon: 'schedule',
    params: OPEN_PARAMS,
    describe(values, { language }) {
      const day = dayIn(values);
      const time = textIn(values, 'open_time');
      if (!day || !time) return t(`discover.filters.${values.open_now ? 'openNow' : 'anyTime'}`);
      if (day === listWeekdaysFrom(new Date())[0]) return t('discover.filters.openToday', { time });
      return t('discover.filters.openOn', { day: formatsFor(language).weekday(day), time });
    },
    control: (filtering) => <OpenControl {...filtering} />,
  };
}

/** Sets the open filter in one tap, for rehearsal spaces, which are sought at short notice. */
export function TonightChip({ values, onChange }: Filtering): ReactNode {
  const { t } = useTranslation();
  const params = getTonightParams(useMinute());
  if (values.type !== 'rehearsal_space') return null;

  const isSelected = OPEN_PARAMS.every((name) => values[name] === params[name]);
  return (
    <Chip
      kind="checkbox"
      label={t('discover.filters.tonight')}
      selected={isSelected}
      onPress={() => onChange({ ...without(OPEN_PARAMS), ...(!isSelected && params) })}
    />
  );
}
