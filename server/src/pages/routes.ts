import { defineFeature } from '../feature';
import { sendAsset } from './assets';
import { homePage } from './home';
import { sendPage, type Page, type Visit } from './layout';
import { legalPage } from './legal';
import { findSharedPost, postPage } from './post';
import { findSharedProfile, profilePage } from './profile';
import { sharedLink } from './shared';
import { pageRoutes } from '@tarima/contract';
import type { Response } from 'express';

export const pages = defineFeature(pageRoutes, {
  handlers: (context) => {
    const show =
      (write: (visit: Visit) => Page) =>
      ({ response }: { response: Response }): void =>
        sendPage(context.settings, response, write);

    return {
      getHomePage: show(homePage),
      getTermsPage: show((visit) => legalPage(visit, 'terms')),
      getPrivacyPage: show((visit) => legalPage(visit, 'privacy')),
      getDeletionPage: show((visit) => legalPage(visit, 'deletion')),
      getCreditsPage: show((visit) => legalPage(visit, 'credits')),
      getPostPage: sharedLink(context, findSharedPost, postPage),
      getProfilePage: sharedLink(context, findSharedProfile, profilePage),
      getPageAsset: sendAsset,
    };
  },
});
