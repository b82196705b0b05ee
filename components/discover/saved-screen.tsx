import { distanceKm, positionOf, type SearchResult } from '@tarima/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankSlate, CardsSkeleton, PagedList, Screen, TopBar } from '@/components/ui';
import { usePosition } from '@/hooks/location';
import { useSavedPlaces } from '@/hooks/saved-places';
import { FoundCard } from './found-card';

export function SavedScreen(): ReactNode {
  const { t } = useTranslation();
  const places = useSavedPlaces();
  const { position } = usePosition();

  function measured(place: SearchResult): SearchResult {
    const there = positionOf(place);
    return position && there ? { ...place, distance_km: distanceKm(position, there) } : place;
  }

  return (
    <Screen>
      <TopBar title={t('saved.title')} />
      <PagedList
        query={places}
        renderItem={(place) => <FoundCard result={measured(place)} offersUndo />}
        skeleton={<CardsSkeleton />}
        empty={
          <BlankSlate
            icon="bookmark-border"
            title={t('saved.empty')}
            hint={t('saved.emptyHint')}
            action={{ label: t('saved.discover'), onPress: () => router.dismissTo('/discover') }}
          />
        }
      />
    </Screen>
  );
}
