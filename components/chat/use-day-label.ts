import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@/hooks/use-formats';
import { useMinute } from '@/hooks/use-minute';

/** "Yesterday" or a date. For a `timestamp` of today it returns `todayLabel`. */
export function useDayLabel(timestamp: string, todayLabel: string): string {
  const { t } = useTranslation();
  const formats = useFormats();
  const now = dayjs(useMinute());
  if (now.isSame(timestamp, 'day')) return todayLabel;
  if (now.subtract(1, 'day').isSame(timestamp, 'day')) return t('chat.yesterday');
  return formats.date(timestamp, now.isSame(timestamp, 'year') ? 'D MMM' : 'D MMM YYYY');
}
