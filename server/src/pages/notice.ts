import type { Language } from '@tarima/contract';
import type { Response } from 'express';
import type { Settings } from '../settings';
import { sendPage, waysIn } from './layout';
import { template } from './template';

export interface Notice {
  readonly title: string;
  readonly text: string;
}

const notice = template<Notice & { waysIn: string }>(`
<div class="card stack">
  <h1><%= it.title %></h1>
  <p class="lead"><%= it.text %></p>
</div>
<%~ it.waysIn %>`);

/** Answers with a page that says one thing and leads back to the app. */
export function sendNotice(
  settings: Settings,
  response: Response,
  write: (language: Language) => Notice,
): void {
  sendPage(settings, response, (visit) => {
    const { title, text } = write(visit.language);
    return { title, description: text, content: notice({ title, text, waysIn: waysIn(visit) }) };
  });
}
