import { areHoursKnown, WEEKDAYS, type DaySpan, type Weekday } from '@tarima/contract';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Bind, type Binding } from '@/components/form/bind';
import { FieldFault, useRevealedFrame } from '@/components/form/field';
import { Icon, Text, Touchable } from '@/components/ui';
import { radius, space } from '@/constants/layout';
import { useHoursWords } from '@/hooks/use-hours-words';
import { useOverlay } from '@/hooks/use-overlay';
import { useEnclosingForm } from '@/hooks/use-profile-form';
import { DaySheet } from './day-sheet';
import { SwitchField } from './switch-field';

/** The week at a glance. Each day opens a sheet where its hours are set and copied to others. */
export function HoursEditor(): ReactNode {
  const { t } = useTranslation();
  const { control, setValue } = useEnclosingForm();
  const hours = useWatch({ control, name: 'details.hours' }) ?? {};
  const sheet = useOverlay();
  const [openDay, setOpenDay] = useState<Weekday>('mon');

  function setDays(days: readonly Weekday[], spans: DaySpan[]): void {
    for (const day of days) {
      setValue(`details.hours.${day}`, spans, { shouldDirty: true, shouldValidate: true });
    }
  }

  function open(day: Weekday): void {
    setOpenDay(day);
    sheet.open();
  }

  return (
    <View>
      {WEEKDAYS.map((day) => (
        <Bind key={day} control={control} name={`details.hours.${day}`}>
          {({ ref, error }) => (
            <DayRow
              ref={ref}
              error={error}
              day={day}
              spans={areHoursKnown(hours) ? (hours[day] ?? []) : null}
              onPress={() => open(day)}
            />
          )}
        </Bind>
      ))}
      <SwitchField
        name="details.hours.by_appointment"
        title={t('profileForm.hours.byAppointment')}
        detail={t('profileForm.hours.byAppointmentHint')}
      />
      <DaySheet overlay={sheet} day={openDay} hours={hours} onChange={setDays} />
    </View>
  );
}

interface DayRowProps extends Pick<Binding<unknown>, 'ref' | 'error'> {
  day: Weekday;
  /** Null while nothing is known of the whole week. */
  spans: DaySpan[] | null;
  onPress: () => void;
}

function DayRow({ day, spans, onPress, error, ref }: DayRowProps): ReactNode {
  const { t } = useTranslation();
  const words = useHoursWords();
  const frame = useRevealedFrame(ref);
  return (
    <View ref={frame} collapsable={false}>
      <Touchable onPress={onPress} style={styles.day}>
        <Text variant="label">{words.day(day)}</Text>
        <Text variant="detail" tone={spans?.length ? 'primary' : 'muted'} style={styles.spans}>
          {spans ? words.spans(spans) : t('profileForm.hours.set')}
        </Text>
        <Icon name="chevron-right" size={20} tone="muted" />
      </Touchable>
      <FieldFault message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  day: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.xs,
    borderRadius: radius.md,
  },
  spans: { flex: 1, textAlign: 'right' },
});
