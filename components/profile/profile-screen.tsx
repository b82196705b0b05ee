import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PostGrid } from '@/components/posts/post-grid';
import {
  ConcertsSection,
  LessonsSection,
  OffersSection,
  StockSection,
} from '@/components/trade/profile-sections';
import { Bone, NotLoaded, Screen, Skeleton, TopBar } from '@/components/ui';
import { radius, space } from '@/constants/layout';
import { useProfile } from '@/hooks/profiles';
import { failedWith } from '@/services/api-error';
import { About } from './about';
import { ActionRow } from './action-row';
import { Contact } from './contact';
import { Facts } from './facts';
import { Gallery } from './gallery';
import { Hours } from './hours';
import { MissingFieldHint } from './missing-field-hint';
import { OtherProfiles } from './other-profiles';
import { ProfileFrame } from './profile-frame';
import { RatingsSection } from './ratings/ratings-section';
import { Rooms } from './rooms';
import { Whereabouts } from './whereabouts';

/** From top to bottom. Each takes the profile, and draws nothing if it has nothing to say. */
const SECTIONS = [
  ActionRow,
  MissingFieldHint,
  About,
  OtherProfiles,
  OffersSection,
  ConcertsSection,
  LessonsSection,
  StockSection,
  Gallery,
  Rooms,
  Facts,
  Hours,
  Whereabouts,
  Contact,
  RatingsSection,
  PostGrid,
];

export function ProfileScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useProfile(id);
  const profile = query.data;

  if (!profile || failedWith(query.error, 'not_found')) {
    return (
      <Screen>
        <TopBar />
        <NotLoaded query={query} skeleton={<ProfileSkeleton />} />
      </Screen>
    );
  }
  return (
    <ProfileFrame key={profile.id} profile={profile}>
      {SECTIONS.map((Section, index) => (
        <Section key={index} profile={profile} />
      ))}
    </ProfileFrame>
  );
}

function ProfileSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.skeleton}>
      <Bone width={72} height={72} borderRadius={radius.lg} />
      <Bone width="35%" />
      <Bone width="75%" height={40} />
      <Bone width="50%" />
      <Bone height={48} borderRadius={radius.full} marginTop={space.lg} />
      <Bone height={140} borderRadius={radius.xl} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: space.md, padding: space.md, paddingTop: 140 },
});
