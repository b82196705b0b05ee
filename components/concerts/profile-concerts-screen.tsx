import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankSlate, PagedList, Screen, TopBar } from '@/components/ui';
import { KIND_ICONS } from '@/constants/icons';
import { useProfileConcerts } from '@/hooks/concerts';
import { goBack } from '@/services/navigation';
import { ProfileConcert } from './profile-concert';

export function ProfileConcertsScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const concerts = useProfileConcerts(id);
  return (
    <Screen>
      <TopBar title={t('concerts.upcoming')} />
      <PagedList
        query={concerts}
        renderItem={(post) => <ProfileConcert post={post} profileId={id} />}
        empty={
          <BlankSlate
            icon={KIND_ICONS.concert}
            title={t('concerts.empty')}
            action={{ label: t('states.goBack'), onPress: goBack }}
          />
        }
      />
    </Screen>
  );
}
