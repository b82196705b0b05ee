import { useEffect, useState } from 'react';
import { useLatest } from './use-latest';

const PAUSE_MS = 150;

/** The words as the API reads them, without the control characters that pasted text can bring. */
function wordsOf(typed: string): string {
  return typed
    .normalize('NFC')
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim();
}

/**
 * The text of a search field. It hands its words on when the typing pauses, and follows `words`
 * when something else changes them.
 */
export function useTyping(
  words: string,
  onPause: (words: string) => void,
): [typed: string, setTyped: (text: string) => void] {
  const [typed, setTyped] = useState(words);
  const [followed, setFollowed] = useState(words);
  const handOn = useLatest(onPause);
  if (words !== followed) {
    setFollowed(words);
    if (words !== wordsOf(typed)) setTyped(words);
  }

  useEffect(() => {
    if (wordsOf(typed) === words) return undefined;
    const timer = setTimeout(() => handOn.current(wordsOf(typed)), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed, words, handOn]);

  return [typed, setTyped];
}
