import type { Lesson } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact } from '@/components/trade/fact';
import { Price } from '@/components/trade/price';
import { Text } from '@/components/ui';
import type { Tone } from '@/constants/themes';
import { dotted } from '@/utils/formats';

interface LessonPartProps {
  lesson: Lesson;
  tone?: Tone;
}

export function LessonPrice({ lesson, tone }: LessonPartProps): ReactNode {
  const { t } = useTranslation();
  const { price_per_hour, currency } = lesson;
  if (price_per_hour === null) {
    return (
      <Text variant="label" tone={tone}>
        {t('lessons.askPrice')}
      </Text>
    );
  }
  return <Price amount={price_per_hour} currency={currency} period="hour" tone={tone} />;
}

export function LessonLocation({ lesson: { mode, city }, tone }: LessonPartProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Fact
      icon={mode === 'online' ? 'videocam' : 'place'}
      text={dotted(t(`trade.mode.${mode}`), city)}
      tone={tone}
    />
  );
}
