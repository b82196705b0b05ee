import type { ProfileSummary } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RatingLine } from '@/components/ui';
import { Fact } from './fact';

/** Unlike `RatingLine`, also states that there are no ratings, which matters to a buyer or a pupil. */
export function AuthorRating({ author }: { author: ProfileSummary }): ReactNode {
  const { t } = useTranslation();
  if (author.rating_count === 0) return <Fact icon="star-border" text={t('trade.unrated')} />;
  return <RatingLine profile={author} />;
}
