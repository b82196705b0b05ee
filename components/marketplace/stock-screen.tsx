import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankSlate, Screen, TopBar } from '@/components/ui';
import { KIND_ICONS } from '@/constants/icons';
import { useCurrentPosts } from '@/hooks/post-lists';
import { goBack } from '@/services/navigation';
import { ListingGrid } from './listing-grid';

/** Every unsold listing of one profile. */
export function StockScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const stock = useCurrentPosts(id, 'marketplace');
  return (
    <Screen>
      <TopBar title={t('marketplace.stock')} />
      <ListingGrid
        query={stock}
        empty={
          <BlankSlate
            icon={KIND_ICONS.marketplace}
            title={t('marketplace.empty')}
            action={{ label: t('states.goBack'), onPress: goBack }}
          />
        }
      />
    </Screen>
  );
}
