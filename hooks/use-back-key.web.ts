import { useEffect } from 'react';
import { useLatest } from './use-latest';

const takers: unknown[] = [];

export function useBackKey(active: boolean, onBack: () => void): void {
  const handleBack = useLatest(onBack);
  useEffect(() => {
    if (!active) return undefined;
    const onKey = ({ key }: KeyboardEvent): void => {
      if (key === 'Escape' && takers.at(-1) === onKey) handleBack.current();
    };
    takers.push(onKey);
    // Text inputs keep their key presses from bubbling, so listen on the way down.
    document.addEventListener('keydown', onKey, true);
    return () => {
      takers.splice(takers.indexOf(onKey), 1);
      document.removeEventListener('keydown', onKey, true);
    };
  }, [active, handleBack]);
}
