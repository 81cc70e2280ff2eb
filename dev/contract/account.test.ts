import { expect, test } from 'vitest';

import testLogins from '../testLogins.json';
import { createErrorMatcher, describeContract } from './servers';

const PASSWORD = 'torque-wrench-42';

describeContract('/account', (api) => {
  async function signInWithPassword() {
    const session = await api.signIn();
    await session.client.put('/account/password', { newPassword: PASSWORD });
    return session;
  }

  test('a request without a token is not_authenticated', async () => {
    expect(await api.createClient().get('/account')).toMatchObject(
      createErrorMatcher(401, 'not_authenticated'),
    );
  });

  test('a malformed token is invalid_token', async () => {
    expect(await api.createClient('malformed').get('/account')).toMatchObject(
      createErrorMatcher(401, 'invalid_token'),
    );
  });

  test('a profile change keeps the omitted fields', async () => {
    const { client, user } = await api.signIn();
    await client.patch('/account', { displayName: 'Fleet office' });

    await client.patch('/account', { homeRegion: 'Ohio' });

    expect((await client.get('/account')).data).toEqual({
      ...user,
      displayName: 'Fleet office',
      homeRegion: 'Ohio',
    });
  });

  test('a display name of 81 characters is refused', async () => {
    const { client } = await api.signIn();

    expect(await client.patch('/account', { displayName: 'x'.repeat(81) })).toMatchObject(
      createErrorMatcher(400, 'validation_failed'),
    );
  });

  test('a sign-in by code confirms one password change', async () => {
    const { client, user } = await signInWithPassword();

    const signIn = await api
      .createClient()
      .post('/auth/password', { email: user.email, password: PASSWORD });
    const secondChange = await client.put('/account/password', { newPassword: `${PASSWORD}!` });

    expect(signIn.status).toBe(200);
    expect(secondChange).toMatchObject(createErrorMatcher(403, 'confirmation_required'));
  });

  test.each([
    ['x7!kq', 'password_too_short'],
    ['password123', 'password_too_common'],
  ])('the new password %s is %s', async (newPassword, code) => {
    const { client } = await api.signIn();

    expect(await client.put('/account/password', { newPassword })).toMatchObject(
      createErrorMatcher(400, code),
    );
  });

  test('a password change revokes only the other sessions', async () => {
    const { client, user } = await signInWithPassword();
    const otherSession = await api.signIn(user.email);

    await client.put('/account/password', {
      currentPassword: PASSWORD,
      newPassword: `${PASSWORD}!`,
    });

    expect((await client.get('/account')).status).toBe(200);
    expect((await otherSession.client.get('/account')).status).toBe(401);
  });

  test.each([
    [false, testLogins.free],
    [true, testLogins.pro],
  ])('the entitlement reports pro as %s', async (pro, { email }) => {
    const { client } = await api.signIn(email);

    expect((await client.get('/account/entitlement')).data).toEqual({ pro, expiresAt: null });
  });

  test('the session list starts with the current session', async () => {
    const { client, user } = await signInWithPassword();
    await api
      .createClient()
      .post('/auth/password', { email: user.email, password: PASSWORD, deviceName: 'Spare phone' });

    expect((await client.get('/account/sessions')).data).toMatchObject([
      { isCurrent: true, deviceName: '' },
      { isCurrent: false, deviceName: 'Spare phone', lastUsedAt: expect.any(String) },
    ]);
  });

  test('a revoked session ends', async () => {
    const { client, user } = await api.signIn();
    const otherSession = await api.signIn(user.email);
    const { data: sessions } = await client.get('/account/sessions');

    expect((await client.delete(`/account/sessions/${sessions[1].id}`)).status).toBe(204);
    expect((await otherSession.client.get('/account')).status).toBe(401);
  });

  test("another account's session is not_found", async () => {
    const { data: sessions } = await (await api.signIn()).client.get('/account/sessions');
    const { client } = await api.signIn();

    expect(await client.delete(`/account/sessions/${sessions[0].id}`)).toMatchObject(
      createErrorMatcher(404, 'not_found'),
    );
  });

  test('deletion needs a confirmation', async () => {
    const { client } = await api.signIn();

    expect(await client.delete('/account')).toMatchObject(
      createErrorMatcher(403, 'confirmation_required'),
    );
  });

  test('deletion with an incorrect password keeps the account', async () => {
    const { client } = await signInWithPassword();

    expect(
      await client.delete('/account', { data: { currentPassword: 'incorrect' } }),
    ).toMatchObject(createErrorMatcher(400, 'invalid_credentials'));
    expect((await client.get('/account')).status).toBe(200);
  });

  test('after deletion with a code, the address gets a new account', async () => {
    const { client, user } = await api.signIn();

    const response = await client.delete('/account', {
      data: { code: await api.requestCode(user.email) },
    });

    expect(response.status).toBe(204);
    expect((await client.get('/account')).status).toBe(401);
    expect((await api.signIn(user.email)).user.id).not.toBe(user.id);
  });
});
