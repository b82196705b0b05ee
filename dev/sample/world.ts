import type { Context } from '../../server/src/context';
import { castPersonas } from './cast/cast';
import { loadFollows } from './load/follows';
import { loadMembers } from './load/members';
import { loadRatings } from './load/ratings';
import { createUploader } from './load/uploads';
import { TEST_LOGINS, type TestLogin } from './logins';

/** Fills an empty database through the server's own services, and gives the logins to try it with. */
export async function loadSampleWorld(context: Context): Promise<TestLogin[]> {
  const loader = { ...context, upload: createUploader(context) };
  const members = await loadMembers(loader, castPersonas());
  await loadRatings(loader, members);
  await loadFollows(loader, members, members.slice(0, 40));
  return Object.values(TEST_LOGINS);
}
