import { WEEKDAYS, type DaySpan, type OpeningHours, type Weekday } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/form/field';
import { Chip, ChipGroup } from '@/components/ui';
import { useHoursWords } from '@/hooks/use-hours-words';
import { areSameSpans } from '@/utils/day-spans';

const WORKING_WEEK = WEEKDAYS.slice(0, 5);

interface CopyHoursProps {
  from: Weekday;
  hours: OpeningHours;
  onChange: (days: readonly Weekday[], spans: DaySpan[]) => void;
}

/** Ticks the days that keep the same hours as one. Unticking a day closes it. */
export function CopyHours({ from, hours, onChange }: CopyHoursProps): ReactNode {
  const { t } = useTranslation();
  const words = useHoursWords();
  const spans = hours[from] ?? [];
  const label = t('profileForm.hours.copy');

  return (
    <Field label={label}>
      <ChipGroup label={label}>
        <Chip
          icon="content-copy"
          label={t('profileForm.hours.workingWeek')}
          onPress={() => onChange(WORKING_WEEK, spans)}
        />
        <Chip
          icon="content-copy"
          label={t('profileForm.hours.everyDay')}
          onPress={() => onChange(WEEKDAYS, spans)}
        />
        {WEEKDAYS.filter((day) => day !== from).map((day) => {
          const isSame = areSameSpans(hours[day] ?? [], spans);
          return (
            <Chip
              key={day}
              kind="checkbox"
              label={words.day(day)}
              selected={isSame}
              onPress={() => onChange([day], isSame ? [] : spans)}
            />
          );
        })}
      </ChipGroup>
    </Field>
  );
}
