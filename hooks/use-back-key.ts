import { useEffect } from 'react';
import { BackHandler } from 'react-native';
import { useLatest } from './use-latest';

/** Takes over Android's back button (Escape in a browser) while `active`. The latest taker wins. */
export function useBackKey(active: boolean, onBack: () => void): void {
  const handleBack = useLatest(onBack);
  useEffect(() => {
    if (!active) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack.current();
      return true;
    });
    return () => subscription.remove();
  }, [active, handleBack]);
}
