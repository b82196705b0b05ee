import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankSlate, PagedList, Screen, ScreenHead, TopBar } from '@/components/ui';
import { useFollowList, type FollowList } from '@/hooks/follows';
import { useProfile } from '@/hooks/profiles';
import { ProfileLink } from './profile-link';

export const FollowersScreen = (): ReactNode => <FollowsScreen list="followers" />;
export const FollowingScreen = (): ReactNode => <FollowsScreen list="following" />;

function FollowsScreen({ list }: { list: FollowList }): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const name = useProfile(id).data?.display_name;
  const query = useFollowList(id, list);

  return (
    <Screen>
      <TopBar />
      <PagedList
        query={query}
        header={<ScreenHead lead={name} title={t(`profile.${list}`)} />}
        empty={
          <BlankSlate
            icon="people-outline"
            title={t(`profile.empty.${list}`)}
            hint={t(`profile.empty.${list}Hint`)}
          />
        }
        renderItem={(profile) => <ProfileLink profile={profile} />}
      />
    </Screen>
  );
}
