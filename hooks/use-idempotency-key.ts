import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

/** Returns the same key while `input` is unchanged, so that a retry creates no duplicate. */
export function useIdempotencyKey(): (input: unknown) => string {
  const lastRequest = useRef({ input: '', key: '' });
  return (value) => {
    const input = JSON.stringify(value);
    if (input !== lastRequest.current.input) lastRequest.current = { input, key: randomUUID() };
    return lastRequest.current.key;
  };
}
