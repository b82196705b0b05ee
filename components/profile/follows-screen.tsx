import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  BlankSlate,
  PagedList,
  RatingLine,
  Row,
  Screen,
  ScreenHead,
  TopBar,
} from '@/components/ui';
import { useFollowList, type FollowList } from '@/hooks/follows';
import { useProfile } from '@/hooks/profiles';
import { useFormats } from '@/hooks/use-formats';
import { dotted } from '@/utils/formats';

export const FollowersScreen = (): ReactNode => <FollowsScreen list="followers" />;
export const FollowingScreen = (): ReactNode => <FollowsScreen list="following" />;

function FollowsScreen({ list }: { list: FollowList }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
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
        renderItem={(profile) => (
          <Row
            leading={<Avatar profile={profile} />}
            title={profile.display_name}
            detail={dotted(formats.type(profile.type), profile.city)}
            trailing={<RatingLine profile={profile} />}
            onPress={() => router.push(`/profile/${profile.id}`)}
          />
        )}
      />
    </Screen>
  );
}
