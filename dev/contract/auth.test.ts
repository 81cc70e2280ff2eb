import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import testLogins from '../testLogins.json';
import { createUniqueEmail } from '../tools/apiServer';
import { createErrorMatcher, describeContract } from './servers';

function getIncorrectCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}

describeContract('/auth', (api) => {
  const postAuth = (route: string, body: object) => api.createClient().post(`/auth/${route}`, body);

  test('the first verified code creates an account without a password', async () => {
    const email = createUniqueEmail();

    const response = await postAuth('code/verify', { email, code: await api.requestCode(email) });

    expect(response.data).toEqual({
      accessToken: expect.any(String),
      refreshToken: expect.any(String),
      user: {
        id: expect.any(String),
        email,
        displayName: '',
        phoneNumber: '',
        homeRegion: '',
        hasPassword: false,
        createdAt: expect.any(String),
      },
    });
  });

  test('an address is case-insensitive', async () => {
    const { user } = await api.signIn();

    expect((await api.signIn(user.email.toUpperCase())).user.id).toBe(user.id);
  });

  test('an invalid address is reported on its field', async () => {
    expect(await postAuth('code/request', { email: 'driver' })).toMatchObject({
      status: 400,
      data: { code: 'validation_failed', fields: { email: [expect.any(String)] } },
    });
  });

  test('a code is single use', async () => {
    const email = createUniqueEmail();
    const code = await api.requestCode(email);
    await postAuth('code/verify', { email, code });

    expect(await postAuth('code/verify', { email, code })).toMatchObject(
      createErrorMatcher(400, 'code_expired'),
    );
  });

  test('five incorrect attempts invalidate a code', async () => {
    const email = createUniqueEmail();
    const code = await api.requestCode(email);
    for (let attempt = 0; attempt < 5; attempt++) {
      expect(await postAuth('code/verify', { email, code: getIncorrectCode(code) })).toMatchObject(
        createErrorMatcher(400, 'invalid_code'),
      );
    }

    expect(await postAuth('code/verify', { email, code })).toMatchObject(
      createErrorMatcher(400, 'code_attempts_exceeded'),
    );
  });

  test('the sixth code request in an hour is refused', async () => {
    const email = createUniqueEmail();
    const responses = await Promise.all(range(5).map(() => postAuth('code/request', { email })));

    expect(responses.map((response) => response.status)).toEqual([204, 204, 204, 204, 204]);
    expect(await postAuth('code/request', { email })).toMatchObject(
      createErrorMatcher(429, 'too_many_code_requests'),
    );
  });

  test('a test login signs in with its password', async () => {
    const { email, password } = testLogins.free;

    expect(await postAuth('password', { email, password })).toMatchObject({
      status: 200,
      data: { user: { email, hasPassword: true } },
    });
  });

  test.each([
    ['a known', testLogins.free.email],
    ['an unknown', 'unknown@example.com'],
  ])('an incorrect password for %s address is invalid_credentials', async (_kind, email) => {
    expect(await postAuth('password', { email, password: 'incorrect' })).toMatchObject(
      createErrorMatcher(400, 'invalid_credentials'),
    );
  });

  test('the eleventh password attempt in an hour is refused', async () => {
    const body = { email: createUniqueEmail(), password: 'incorrect' };
    for (let attempt = 0; attempt < 10; attempt++) await postAuth('password', body);

    expect(await postAuth('password', body)).toMatchObject(
      createErrorMatcher(429, 'too_many_password_failures'),
    );
  });

  test('a refresh returns a working access token', async () => {
    const { refreshToken } = await api.signIn();

    const { data: tokens } = await postAuth('refresh', { refreshToken });

    expect((await api.createClient(tokens.accessToken).get('/account')).status).toBe(200);
  });

  test('a repeated refresh returns the same successor', async () => {
    const { refreshToken } = await api.signIn();

    const { data: firstTokens } = await postAuth('refresh', { refreshToken });
    const { data: secondTokens } = await postAuth('refresh', { refreshToken });

    expect(firstTokens.refreshToken).not.toBe(refreshToken);
    expect(secondTokens.refreshToken).toBe(firstTokens.refreshToken);
  });

  test('a refresh token whose successor was used revokes the session', async () => {
    const { refreshToken, client } = await api.signIn();
    const { data: successor } = await postAuth('refresh', { refreshToken });
    await postAuth('refresh', { refreshToken: successor.refreshToken });

    expect(await postAuth('refresh', { refreshToken })).toMatchObject(
      createErrorMatcher(401, 'session_ended'),
    );
    expect(await client.get('/account')).toMatchObject(createErrorMatcher(401, 'session_ended'));
  });

  test('an access token is not a refresh token', async () => {
    const { accessToken } = await api.signIn();

    expect(await postAuth('refresh', { refreshToken: accessToken })).toMatchObject(
      createErrorMatcher(401, 'invalid_token'),
    );
  });

  test('signing out ends the session and can be repeated', async () => {
    const { refreshToken, client } = await api.signIn();

    expect((await postAuth('sign-out', { refreshToken })).status).toBe(204);
    expect((await postAuth('sign-out', { refreshToken })).status).toBe(204);
    expect(await client.get('/account')).toMatchObject(createErrorMatcher(401, 'session_ended'));
  });
});
