import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { Screen } from '@/components/ui';
import { useRefreshOnReturn } from '@/hooks/discover';
import { useBackKey } from '@/hooks/use-back-key';
import { useSearch } from '@/hooks/use-search';
import { useTyping } from '@/hooks/use-typing';
import { Banner, USUAL_FOLD_HEIGHT } from './banner';
import { BannerHead } from './banner-head';
import { Results } from './results/results';
import { StartPage } from './start/start-page';

export function DiscoverScreen(): ReactNode {
  const searching = useSearch();
  const [typed, setTyped] = useTyping(searching.wish.q ?? '', (q) => searching.change({ q }));
  const [foldHeight, setFoldHeight] = useState(USUAL_FOLD_HEIGHT);
  const scrolled = useSharedValue(0);
  const isAtStart = searching.view === 'start';

  function leave(): void {
    Keyboard.dismiss();
    setTyped('');
    searching.leave();
  }

  useRefreshOnReturn();
  useBackKey(useIsFocused() && !isAtStart, leave);

  return (
    <Screen bleed>
      <Banner
        text={typed}
        onType={setTyped}
        onSubmit={searching.remember}
        onLeave={leave}
        isFolded={!isAtStart}
        scrolled={scrolled}
        foldHeight={foldHeight}
        onFoldHeight={setFoldHeight}
      >
        <BannerHead searching={searching} />
      </Banner>
      {isAtStart ? (
        <StartPage searching={searching} scrolled={scrolled} foldHeight={foldHeight} />
      ) : (
        <Results searching={searching} />
      )}
    </Screen>
  );
}
