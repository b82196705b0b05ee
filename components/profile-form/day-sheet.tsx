import { ALL_DAY, isAllDay, type DaySpan, type OpeningHours, type Weekday } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Segmented, Sheet, type SheetProps } from '@/components/ui';
import { space } from '@/constants/layout';
import { useHoursWords } from '@/hooks/use-hours-words';
import { nextSpan } from '@/utils/day-spans';
import { CopyHours } from './copy-hours';
import { SpanList } from './span-list';

const SPANS_BY_MODE = { closed: [], open: [nextSpan([])], allDay: [ALL_DAY] };
const MODES = ['closed', 'open', 'allDay'] as const;

function modeOf(spans: DaySpan[]): (typeof MODES)[number] {
  if (spans.length === 0) return 'closed';
  return spans.every(isAllDay) ? 'allDay' : 'open';
}

interface DaySheetProps extends Pick<SheetProps, 'overlay'> {
  day: Weekday;
  hours: OpeningHours;
  onChange: (days: readonly Weekday[], spans: DaySpan[]) => void;
}

export function DaySheet({ overlay, day, hours, onChange }: DaySheetProps): ReactNode {
  const { t } = useTranslation();
  const words = useHoursWords();
  const spans = hours[day] ?? [];
  const mode = modeOf(spans);

  return (
    <Sheet
      overlay={overlay}
      title={words.day(day)}
      footer={<Button label={t('common.done')} onPress={overlay.close} />}
    >
      <View style={styles.body}>
        <Segmented
          label={words.day(day)}
          segments={MODES.map((value) => ({ value, label: t(`profileForm.hours.${value}`) }))}
          chosen={mode}
          onChoose={(chosen) => chosen !== mode && onChange([day], SPANS_BY_MODE[chosen])}
        />
        {mode === 'open' && <SpanList spans={spans} onChange={(next) => onChange([day], next)} />}
        {mode !== 'closed' && <CopyHours from={day} hours={hours} onChange={onChange} />}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.md, paddingHorizontal: space.md, paddingBottom: space.sm },
});
