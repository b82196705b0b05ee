import { useIsFocused } from '@react-navigation/native';
import type { Search } from '@tarima/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardsSkeleton, IconButton, PagedList, Text } from '@/components/ui';
import { FLOATING_SHADOW, radius, space } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';
import { useResults } from '@/hooks/discover';
import { useBackKey } from '@/hooks/use-back-key';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { itemsOf } from '@/utils/pages';
import { FoundCard } from '../found-card';

interface MapPanelProps {
  search: Search;
  /** Left out where one result is expected, whose card then stands alone. */
  title?: string;
  onOpen: () => void;
  onClose: () => void;
}

/** The results behind a marker, over the foot of the map. */
export function MapPanel({ search, title, onOpen, onClose }: MapPanelProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const results = useResults(search);
  const [first] = itemsOf(results.data);
  // With large text even one card outgrows the map, and needs the scrolling panel.
  const isCardOnly = !useIsLargeText() && !title;
  useBackKey(useIsFocused(), onClose);

  if (isCardOnly && first) return <FoundCard result={first} onOpen={onOpen} elevated />;
  if (isCardOnly && results.isFetching) return <CardsSkeleton count={1} />;
  return (
    <View style={styles.panel}>
      <View style={styles.head}>
        <Text weight="semibold" style={styles.title}>
          {title}
        </Text>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      <PagedList
        query={results}
        renderItem={(result) => <FoundCard result={result} onOpen={onOpen} />}
        skeleton={<CardsSkeleton count={2} />}
        empty={<Text centered>{t('discover.empty.title')}</Text>}
        clearance={0}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: {
    height: 300,
    flexShrink: 1,
    marginHorizontal: space.sm,
    overflow: 'hidden',
    borderRadius: radius.xxl,
    backgroundColor: colors.background,
    boxShadow: FLOATING_SHADOW,
  },
  head: { flexDirection: 'row', alignItems: 'center', paddingLeft: 20, padding: space.xs },
  title: { flex: 1 },
}));
