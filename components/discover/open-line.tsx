import { openState, type NextChange, type OpenState, type ProfileCard } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui';
import type { Tone } from '@/constants/themes';
import { useFormats } from '@/hooks/use-formats';
import { useMinute } from '@/hooks/use-minute';

const TONES: Record<Exclude<OpenState['state'], 'unknown'>, Tone> = {
  open: 'success',
  always_open: 'success',
  closed: 'error',
  by_appointment: 'muted',
};

/** Closing before this hour is still tonight, and needs no day. */
const MORNING = '07:00';

interface OpenLineProps {
  profile: Pick<ProfileCard, 'details' | 'time_zone'>;
}

/** "Open • until 23:00" or "Closed • opens 16:30", by the place's own clock. Nothing if unknown. */
export function OpenLine({ profile }: OpenLineProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const now = openState(profile.details.hours, profile.time_zone, useMinute());
  if (now.state === 'unknown') return null;

  function describeChange(change: 'opens' | 'closes', { day, time, inDays }: NextChange): string {
    const isTonight = change === 'closes' && inDays === 1 && time < MORNING;
    return t(`openLine.${change}.${inDays === 0 || isTonight ? 'soon' : 'later'}`, {
      day: formats.weekday(day, 'short'),
      time: t('openLine.time', { time, count: parseInt(time, 10) }),
    });
  }

  return (
    <Text variant="detail" tone="muted">
      <Text variant="label" tone={TONES[now.state]}>
        {t(`openLine.${now.state}`)}
      </Text>
      {now.state === 'open' && `\u00a0• ${describeChange('closes', now.until)}`}
      {now.state === 'closed' && `\u00a0• ${describeChange('opens', now.opens)}`}
    </Text>
  );
}
