import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/hooks/use-language';
import { useMinute } from '@/hooks/use-minute';
import { formatShortDate } from '@/utils/formats';

/** "Yesterday" or a date. For a `timestamp` of today it returns `todayLabel`. */
export function useDayLabel(timestamp: string, todayLabel: string): string {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = dayjs(useMinute());
  if (now.isSame(timestamp, 'day')) return todayLabel;
  if (now.subtract(1, 'day').isSame(timestamp, 'day')) return t('chat.yesterday');
  return formatShortDate(timestamp, now, language);
}
