import { MINUTES_A_DAY, toMinuteOfWeek, toWallClock, WEEKDAYS } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { radius, space } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';
import { useFormats } from '@/hooks/use-formats';
import { useHoursWords } from '@/hooks/use-hours-words';
import { useMinute } from '@/hooks/use-minute';
import { dotted } from '@/utils/formats';
import { CardSection } from './card-section';
import type { ProfileProps } from './profile-props';

/** The week's hours. Today is the place's today, wherever it is looked at from. */
export function Hours({ profile }: ProfileProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const words = useHoursWords();
  const styles = useStyles();
  const now = useMinute();
  const { hours } = profile.details;
  if (!hours) return null;

  const clock = profile.time_zone ? toWallClock(now, profile.time_zone) : null;
  const today = clock && WEEKDAYS[Math.floor(toMinuteOfWeek(clock) / MINUTES_A_DAY)];
  const days = WEEKDAYS.some((day) => hours[day]?.length) ? WEEKDAYS : [];
  const note = dotted(
    hours.by_appointment &&
      t(days.length > 0 ? 'profile.alsoByAppointment' : 'profile.onlyByAppointment'),
    clock && clock.time !== formats.time(now) && t('profile.localTime', { time: clock.time }),
  );

  return (
    <CardSection title={t('profile.hours')} style={styles.week}>
      {days.map((day) => {
        const look = day === today ? TODAY : OTHER_DAY;
        return (
          <View key={day} accessible style={[styles.day, day === today && styles.today]}>
            <Text {...look}>
              {day === today ? t('profile.today', { day: words.day(day) }) : words.day(day)}
            </Text>
            <Text {...look} style={styles.spans}>
              {words.spans(hours[day] ?? [])}
            </Text>
          </View>
        );
      })}
      {note ? (
        <Text variant="detail" style={styles.note}>
          {note}
        </Text>
      ) : null}
    </CardSection>
  );
}

const TODAY = { variant: 'label', weight: 'semibold' } as const;
const OTHER_DAY = { variant: 'detail', tone: 'muted' } as const;

const useStyles = themedStyles((colors) => ({
  week: { gap: 0, padding: space.sm },
  day: { flexDirection: 'row', gap: space.sm, padding: space.sm, borderRadius: radius.lg },
  today: { backgroundColor: colors.containerHigh },
  spans: { flex: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
  note: { padding: space.sm },
}));
