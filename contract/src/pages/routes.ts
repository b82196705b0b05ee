import { z } from 'zod';
import { declareRoutes, languageSchema } from '../core';

const page = {
  method: 'GET',
  access: 'public',
  /** Without `lang`, a page follows `Accept-Language`. */
  query: z.object({ lang: languageSchema.optional().catch(undefined) }),
  produces: 'text/html',
} as const;

/** Any text, so that a link that lost its end still gets a page that says so. */
const sharedParams = z.object({ id: z.string() });

export const pageRoutes = declareRoutes({
  getHomePage: { ...page, path: '/', summary: 'Introduces Tarima and leads into the app' },
  getTermsPage: { ...page, path: '/terms', summary: 'Shows the terms of use' },
  getPrivacyPage: { ...page, path: '/privacy', summary: 'Shows the privacy notice' },
  getDeletionPage: { ...page, path: '/delete-account', summary: 'Tells how to delete an account' },
  getCreditsPage: { ...page, path: '/credits', summary: 'Credits the data and artwork in use' },
  getPostPage: {
    ...page,
    path: '/post/:id',
    params: sharedParams,
    summary: 'Shows a shared post, while it is approved',
  },
  getProfilePage: {
    ...page,
    path: '/profile/:id',
    params: sharedParams,
    summary: 'Shows a shared profile',
  },
  getPageAsset: {
    method: 'GET',
    path: '/static/:name',
    access: 'public',
    summary: 'Serves a font or a picture of the pages',
    params: z.object({ name: z.enum(['inter.woff2', 'mark.svg', 'favicon.png', 'icon.png']) }),
    produces: '*/*',
  },
});

export const openApiRoutes = declareRoutes({
  getOpenApi: {
    method: 'GET',
    path: '/openapi.json',
    access: 'public',
    summary: 'Describes every route, as an OpenAPI 3.1 document',
    produces: 'application/json',
  },
});
