import { SIGN_IN_RETURN_PATH } from '@/constants/providers';

/** Android also delivers the end of a social sign-in as a link, which must not change the screen. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.includes(SIGN_IN_RETURN_PATH) ? null : path;
}
