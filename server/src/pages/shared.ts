import { id } from '@tarima/contract';
import type { Response } from 'express';
import type { Context } from '../context';
import { sendPage, type Page, type Visit } from './layout';
import { sendNotice } from './notice';
import { PAGE_TEXTS } from './texts';

/** The handler of a shared link. Hidden, missing and mistyped all get the same page. */
export function sharedLink<Shared>(
  context: Context,
  find: (context: Context, id: string) => Promise<Shared | undefined>,
  write: (visit: Visit, shared: Shared) => Page,
): (call: { params: { id: string }; response: Response }) => Promise<void> {
  const { settings } = context;
  return async ({ params, response }) => {
    const wanted = id.safeParse(params.id);
    const shared = wanted.success ? await find(context, wanted.data) : undefined;
    if (shared) sendPage(settings, response, (visit) => write(visit, shared));
    else sendNotice(settings, response.status(404), (language) => PAGE_TEXTS[language].unavailable);
  };
}
