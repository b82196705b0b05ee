import { AxiosError } from 'axios';
import { createHttp } from '@/services/http';
import { useSession } from '@/store/session';

/** A client whose every request is refused with `code`, without any network. */
function createRefusedHttp(code) {
  const http = createHttp('https://tarima.example.org');
  const response = { status: 403, data: { error: { code, message: code } } };
  http.defaults.adapter = (config) =>
    Promise.reject(new AxiosError(code, undefined, config, undefined, response));
  return http;
}

beforeEach(() => void useSession.setState({ token: 'token', userId: 'ane', profileId: 'studio' }));

test('a refusal of the acting profile resets it', async () => {
  await expect(createRefusedHttp('not_your_profile').post('/posts')).rejects.toThrow(
    'not_your_profile',
  );

  expect(useSession.getState().profileId).toBeNull();
});

test('a refusal of another profile keeps the acting one', async () => {
  const headers = { 'X-Profile-Id': 'removed' };
  const request = createRefusedHttp('not_your_profile').post('/posts', {}, { headers });
  await expect(request).rejects.toThrow('not_your_profile');

  expect(useSession.getState().profileId).toBe('studio');
});
