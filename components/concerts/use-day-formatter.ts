import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@/hooks/use-formats';
import { capitalizeText } from '@/utils/formats';

/** Formats "2027-04-03" as "Saturday 3 April", with the year unless it is the current one. */
export function useDayFormatter(): (date: string) => string {
  const { t } = useTranslation();
  const formats = useFormats();
  return (date) => {
    const isThisYear = dayjs().isSame(date, 'year');
    const pattern = t(isThisYear ? 'concerts.dayPattern' : 'concerts.dayAndYearPattern');
    return capitalizeText(formats.date(date, pattern));
  };
}
