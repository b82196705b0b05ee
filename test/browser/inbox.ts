import { expect } from '@playwright/test';

export function inboxAt(url) {
  /** `{to, subject, text, html, code}` of each mail to an address, newest first. */
  async function list(to) {
    const response = await fetch(`${url}/messages?${new URLSearchParams({ to })}`);
    return response.json();
  }

  /** Waits for a mail to the address whose subject matches, and gives the newest. */
  async function waitFor(to, subject = /./) {
    const find = async () => (await list(to)).find((mail) => mail.subject.match(subject));
    await expect.poll(find, `a mail to ${to} about ${subject}`).toBeDefined();
    return find();
  }

  return { url, list, waitFor };
}
