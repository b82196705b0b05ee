import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import type { Routes } from '@tarima/contract';
import type { Call } from '../http/handler';

const { resolve: resolvePackageFile } = createRequire(import.meta.url);

const FILES = {
  'inter.woff2': resolvePackageFile(
    '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2',
  ),
  'mark.svg': resolve('assets/brand/mark.svg'),
  'favicon.png': resolve('assets/brand/favicon.png'),
  'icon.png': resolve('assets/brand/icon.png'),
};

export function sendAsset({ params, response }: Call<Routes['getPageAsset']>): void {
  // The project itself may sit under a folder whose name starts with a dot.
  response.sendFile(FILES[params.name], { dotfiles: 'allow', maxAge: '7d' });
}
