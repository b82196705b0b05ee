import { check, MAX_SPANS_A_DAY, openingHoursSchema, type DaySpan } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DateTimePicker } from '@/components/form/date-time-picker';
import { FieldFault } from '@/components/form/field';
import { Button, IconButton } from '@/components/ui';
import { space } from '@/constants/layout';
import { problemText } from '@/services/failure-text';
import { endsNextDay, nextSpan } from '@/utils/day-spans';
import { removedAt, replacedAt } from '@/utils/lists';

interface SpanListProps {
  spans: DaySpan[];
  onChange: (spans: DaySpan[]) => void;
}

/** The times at which a place opens and closes on one day. */
export function SpanList({ spans, onChange }: SpanListProps): ReactNode {
  const { t } = useTranslation();
  const checked = check(openingHoursSchema.shape.mon, spans);
  const [problem] = checked.ok ? [] : Object.values(checked.fields);

  return (
    <View style={styles.list}>
      {spans.map((span, index) => {
        const name = t('profileForm.hours.span', { number: index + 1 });
        const labels = {
          opens: t('profileForm.hours.opens'),
          closes: t(
            endsNextDay(span) ? 'profileForm.hours.closesNextDay' : 'profileForm.hours.closes',
          ),
        };
        return (
          <View key={index} role="group" aria-label={name} style={styles.span}>
            {(['opens', 'closes'] as const).map((end) => (
              <View key={end} style={styles.time}>
                <DateTimePicker
                  mode="time"
                  label={labels[end]}
                  value={span[end] || null}
                  onChange={(time) =>
                    onChange(replacedAt(spans, index, { ...span, [end]: time ?? '' }))
                  }
                />
              </View>
            ))}
            {spans.length > 1 && (
              <IconButton
                icon="close"
                tone="muted"
                label={t('common.removeNamed', { name })}
                onPress={() => onChange(removedAt(spans, index))}
                style={styles.remove}
              />
            )}
          </View>
        );
      })}
      <FieldFault message={problem && problemText(problem)} />
      {spans.length < MAX_SPANS_A_DAY && (
        <Button
          look="text"
          icon="add"
          label={t('profileForm.hours.addSpan')}
          onPress={() => onChange([...spans, nextSpan(spans)])}
          style={styles.add}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  span: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  time: { flex: 1 },
  remove: { marginHorizontal: -space.xs, marginBottom: space.xs },
  add: { alignSelf: 'flex-start' },
});
