import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RetryNotice, RowsSkeleton, Section } from '@/components/ui';
import { space } from '@/constants/layout';
import { useRatings } from '@/hooks/ratings';
import { itemsOf } from '@/utils/pages';
import type { ProfileProps } from '../profile-props';
import { RatingItem } from './rating-item';
import { RatingSummary } from './rating-summary';

const LATEST = 3;

export function RatingsSection({ profile }: ProfileProps): ReactNode {
  const { t } = useTranslation();
  const ratings = useRatings(profile.id);
  const latest = itemsOf(ratings.data).slice(0, LATEST);
  const seeAll = {
    label: t('common.seeAll'),
    onPress: () => router.push(`/profile/${profile.id}/ratings`),
  };

  return (
    <Section
      title={t('ratings.title')}
      action={profile.rating_count > latest.length ? seeAll : undefined}
    >
      <RatingSummary profile={profile} />
      {ratings.isLoading && (
        <RowsSkeleton rows={Math.min(profile.rating_count, LATEST)} picture={40} />
      )}
      {profile.rating_count > 0 && (
        <RetryNotice query={ratings} message={t('ratings.loadFailed')} style={styles.notice} />
      )}
      {latest.map((rating) => (
        <RatingItem key={rating.id} rating={rating} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: space.md },
});
