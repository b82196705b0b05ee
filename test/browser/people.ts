import { randomBytes } from 'node:crypto';
import { apiClient } from '../support/client';
import { profileInput } from '../support/profile-input';

const PASSWORD = 'four on the floor';

/** Makes people through the API. Each is an API client with `token`, `user` and `password`. */
export function peopleOf({ url, sql }) {
  async function account() {
    const email = `member-${randomBytes(4).toString('hex')}@example.org`;
    const { token, user } = await apiClient(url).register({ body: { email, password: PASSWORD } });
    return { ...apiClient(url, { token }), token, user, password: PASSWORD };
  }

  async function member(first, ...others) {
    const person = await account();
    const profiles = [];
    for (const input of [first, ...others]) {
      profiles.push(await person.createProfile({ body: profileInput(input) }));
    }
    return { ...person, profiles, profile: profiles[0] };
  }

  async function admin(...profileInputs) {
    const person = await member(...profileInputs);
    await sql(`UPDATE users SET role = 'admin' WHERE id = $1`, [person.user.id]);
    return person;
  }

  async function signIn({ email, password }) {
    const { token } = await apiClient(url).signIn({ body: { email, password } });
    const client = apiClient(url, { token });
    const { user, profiles } = await client.getMe();
    return { ...client, token, user, password, profiles, profile: profiles[0] };
  }

  return { account, member, admin, signIn };
}
