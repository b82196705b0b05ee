export interface TestLogin {
  readonly email: string;
  readonly password: string;
  readonly description: string;
}

/** Every sample account has it. */
export const SAMPLE_PASSWORD = 'find-your-stage';

function login(email: string, description: string): TestLogin {
  return { email, password: SAMPLE_PASSWORD, description };
}

export const TEST_LOGINS = {
  member: login('lucia@example.org', 'a musician in Madrid, with a band and lessons'),
  owner: login('andres@example.org', 'the owner of rehearsal rooms, a venue and a studio'),
  shop: login('tienda@example.org', 'a music shop'),
  admin: login('admin@example.org', 'an administrator'),
};
