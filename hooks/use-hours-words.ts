import { isAllDay, type DaySpan, type Weekday } from '@tarima/contract';
import { useTranslation } from 'react-i18next';
import { capitalizeText } from '@/utils/formats';
import { useFormats } from './use-formats';

interface HoursWords {
  day(day: Weekday): string;
  /** One day's hours: "10:00–14:00, 16:30–20:00", "24 hours" or "Closed". */
  spans(spans: readonly DaySpan[]): string;
}

export function useHoursWords(): HoursWords {
  const { t } = useTranslation();
  const formats = useFormats();
  return {
    day: (day) => capitalizeText(formats.weekday(day)),
    spans(spans) {
      if (spans.length === 0) return t('profileForm.hours.closed');
      if (spans.every(isAllDay)) return t('profileForm.hours.allDay');
      return spans.map(({ opens, closes }) => `${opens}–${closes}`).join(', ');
    },
  };
}
