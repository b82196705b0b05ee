import type { Post, PostKind } from '@tarima/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ProfileConcert } from '@/components/concerts/profile-concert';
import { LessonBanner } from '@/components/lessons/lesson-banner';
import { ListingShelf } from '@/components/marketplace/listing-shelf';
import { PostLink } from '@/components/posts/post-link';
import type { ProfileProps } from '@/components/profile/profile-props';
import { Section, Shelf } from '@/components/ui';
import { space } from '@/constants/layout';
import { useProfileConcerts } from '@/hooks/concerts';
import { useCurrentPosts } from '@/hooks/post-lists';
import { itemsOf } from '@/utils/pages';
import { OfferBanner } from './offer-banner';

const MAX_CONCERT_COUNT = 3;

export function StockSection({ profile }: ProfileProps): ReactNode {
  const { t } = useTranslation();
  return <ListingShelf title={t('marketplace.stock')} profileId={profile.id} />;
}

export function ConcertsSection({ profile }: ProfileProps): ReactNode {
  const { t } = useTranslation();
  const posts = itemsOf(useProfileConcerts(profile.id).data);
  if (posts.length === 0) return null;

  const seeAll = {
    label: t('common.seeAll'),
    onPress: () => router.push(`/profile/${profile.id}/concerts`),
  };
  return (
    <Section
      title={t('concerts.upcoming')}
      action={posts.length > MAX_CONCERT_COUNT ? seeAll : undefined}
    >
      {posts.slice(0, MAX_CONCERT_COUNT).map((post) => (
        <ProfileConcert key={post.id} post={post} profileId={profile.id} />
      ))}
    </Section>
  );
}

export function LessonsSection({ profile }: ProfileProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BannerShelf
      profile={profile}
      kind="lesson"
      title={t('lessons.adverts')}
      renderBanner={({ lesson }) => lesson && <LessonBanner lesson={lesson} />}
    />
  );
}

export function OffersSection({ profile }: ProfileProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BannerShelf
      profile={profile}
      kind="offer"
      title={t('offers.title')}
      renderBanner={({ offer }) => offer && <OfferBanner offer={offer} />}
    />
  );
}

interface BannerShelfProps extends ProfileProps {
  kind: PostKind;
  title: string;
  renderBanner: (post: Post) => ReactNode;
}

/** A single banner takes the full width, and several scroll sideways. */
function BannerShelf({ profile, kind, title, renderBanner }: BannerShelfProps): ReactNode {
  const posts = itemsOf(useCurrentPosts(profile.id, kind).data);
  if (posts.length === 0) return null;

  const isSingle = posts.length === 1;
  const Container = isSingle ? Section : Shelf;
  return (
    <Container title={title}>
      {posts.map((post) => (
        <PostLink key={post.id} postId={post.id} style={isSingle ? styles.single : styles.onShelf}>
          {renderBanner(post)}
        </PostLink>
      ))}
    </Container>
  );
}

const styles = StyleSheet.create({
  single: { marginHorizontal: space.md },
  onShelf: { width: 272 },
});
