import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const QUIET_MS = 400;
const PATIENCE_MS = 3000;
const AWAITED_REQUESTS = ['fetch', 'font', 'image', 'script', 'xhr'];
const requestsOf = new WeakMap();

export function trackRequests(context) {
  const running = new Set();
  requestsOf.set(context, running);
  context.on('request', (request) => {
    if (request.isNavigationRequest()) running.clear();
    if (AWAITED_REQUESTS.includes(request.resourceType())) running.add(request);
  });
  context.on('requestfinished', (request) => running.delete(request));
  context.on('requestfailed', (request) => running.delete(request));
}

/** Runs in the page. Transitions get time to end, but some decoration never stops moving. */
function stillness([quietMs, patienceMs]) {
  return new Promise((resolve) => {
    const finish = () => resolve(observer.disconnect());
    let quiet = setTimeout(finish, quietMs);
    const observer = new MutationObserver(() => {
      clearTimeout(quiet);
      quiet = setTimeout(finish, quietMs);
    });
    observer.observe(document, { subtree: true, childList: true, attributes: true });
    setTimeout(finish, patienceMs);
  });
}

async function settle(page) {
  const running = requestsOf.get(page.context());
  do {
    await expect.poll(() => [...running].map((request) => request.url())).toEqual([]);
    await page.evaluate(stillness, [QUIET_MS, PATIENCE_MS]);
  } while (running.size > 0);
  await page.evaluate(() => document.fonts.ready);
}

async function seriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

/**
 * Saves a picture of the settled page and runs axe. The test continues after a finding.
 * `skipAxe` is for a DOM that axe has checked in another picture.
 * `isLoading` skips the wait, for a page with a request that the test leaves pending.
 */
export async function takePicture(page, path, { isLoading = false, skipAxe = false } = {}) {
  if (!isLoading) await settle(page);
  await page.screenshot({ path, animations: 'disabled' });
  if (skipAxe) return;
  expect.soft(await seriousViolations(page), `what axe finds in ${path}`).toEqual([]);
}
