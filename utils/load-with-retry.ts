const RETRY_DELAY_MS = 3000;

/** Calls `load` until it resolves, then passes its result to `onLoad`. Aborting `signal` stops both. */
export async function loadWithRetry<Result>(
  load: () => Promise<Result>,
  onLoad: (result: Result) => void,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    const [outcome] = await Promise.allSettled([load()]);
    if (signal.aborted) return;
    if (outcome.status === 'fulfilled') return onLoad(outcome.value);
    await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
  }
}
