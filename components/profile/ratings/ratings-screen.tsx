import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList, Screen, ScreenHead, TopBar } from '@/components/ui';
import { useProfile } from '@/hooks/profiles';
import { useRatings } from '@/hooks/ratings';
import { RatingItem } from './rating-item';
import { RatingSummary } from './rating-summary';

export function RatingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: profile } = useProfile(id);
  const ratings = useRatings(id);
  const header = (
    <>
      <ScreenHead lead={profile?.display_name} title={t('ratings.title')} />
      {profile && <RatingSummary profile={profile} />}
    </>
  );

  return (
    <Screen>
      <TopBar />
      {/* The summary says so when there are none. */}
      <PagedList
        query={ratings}
        header={header}
        empty={null}
        renderItem={(rating) => <RatingItem rating={rating} />}
      />
    </Screen>
  );
}
