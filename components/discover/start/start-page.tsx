import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedScrollHandler, type SharedValue } from 'react-native-reanimated';
import { KEYBOARD_DISMISS_MODE } from '@/constants/keyboard';
import { space } from '@/constants/layout';
import type { Searching } from '@/hooks/use-search';
import { BANNER_RADIUS } from '../banner';
import { Entries } from './entries';
import { Mosaic } from './mosaic';
import { NearbyPosts } from './nearby-posts';
import { OtherTypes } from './other-types';
import { RecentSearches } from './recent-searches';
import { Shelves } from './shelves';

interface StartPageProps {
  searching: Searching;
  /** How far the page is scrolled, for the banner to follow. */
  scrolled: SharedValue<number>;
  foldHeight: number;
}

/** What Discover shows before a search. */
export function StartPage({ searching, scrolled, foldHeight }: StartPageProps): ReactNode {
  const scroller = useRef<Animated.ScrollView>(null);
  const follow = useAnimatedScrollHandler(({ contentOffset }) => scrolled.set(contentOffset.y));
  useScrollToTop(scroller);
  useEffect(() => scrolled.set(0), [scrolled]);

  return (
    <Animated.ScrollView
      ref={scroller}
      onScroll={follow}
      scrollEventThrottle={16}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={KEYBOARD_DISMISS_MODE}
      style={styles.underBanner}
      contentContainerStyle={[styles.page, { paddingTop: BANNER_RADIUS + foldHeight + 12 }]}
    >
      <RecentSearches onChoose={searching.change} />
      <Mosaic onChoose={(type) => searching.change({ type })} />
      <OtherTypes onChoose={(type) => searching.change({ type })} />
      <Entries />
      <NearbyPosts searching={searching} />
      <Shelves searching={searching} />
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  underBanner: { marginTop: -BANNER_RADIUS },
  page: { gap: space.xs, paddingBottom: space.lg },
});
