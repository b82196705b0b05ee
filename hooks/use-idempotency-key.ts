import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

/** Gives the same key for as long as the input is the same, so that a retry creates nothing twice. */
export function useIdempotencyKey(): (input: unknown) => string {
  const last = useRef({ input: '', key: '' });
  return (value) => {
    const input = JSON.stringify(value);
    if (input !== last.current.input) last.current = { input, key: randomUUID() };
    return last.current.key;
  };
}
