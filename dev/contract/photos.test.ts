import { randomUUID } from 'node:crypto';

import type { AxiosInstance } from 'axios';
import { expect, test } from 'vitest';

import { createErrorMatcher, describeContract } from './servers';

const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGP4DwABAQEAsTj2FAAAAABJRU5ErkJggg==',
  'base64',
);

function uploadPhoto(
  client: AxiosInstance,
  fields: Record<string, string> = {},
  content = ONE_PIXEL_PNG,
) {
  const form = new FormData();
  Object.entries({ recordId: randomUUID(), ...fields }).forEach(([name, value]) =>
    form.append(name, value),
  );
  form.append('file', new File([content], 'receipt.png'));
  return client.post('/photos', form);
}

describeContract('/photos', (api) => {
  test('an uploaded photo can be downloaded', async () => {
    const { client } = await api.signIn();

    const upload = await uploadPhoto(client);

    expect(upload.status).toBe(201);
    expect(await client.get(`/photos/${upload.data.remoteKey}`)).toMatchObject({
      status: 200,
      headers: { 'content-type': 'image/jpeg' },
    });
  });

  test('a repeated photoId returns the same remoteKey', async () => {
    const { client } = await api.signIn();
    const photoId = randomUUID();

    expect((await uploadPhoto(client, { photoId })).data).toEqual({ remoteKey: photoId });
    expect((await uploadPhoto(client, { photoId })).data).toEqual({ remoteKey: photoId });
  });

  test('HEAD tells whether a photo is stored', async () => {
    const { client } = await api.signIn();
    const photoId = randomUUID();
    expect((await client.head(`/photos/${photoId}`)).status).toBe(404);

    await uploadPhoto(client, { photoId });

    expect((await client.head(`/photos/${photoId}`)).status).toBe(200);
  });

  test('a deleted photo is not_found', async () => {
    const { client } = await api.signIn();
    const url = `/photos/${(await uploadPhoto(client)).data.remoteKey}`;

    expect((await client.delete(url)).status).toBe(204);
    expect(await client.get(url)).toMatchObject(createErrorMatcher(404, 'not_found'));
  });

  test.each(['get', 'delete'] as const)(
    "%s of another account's photo is not_found",
    async (method) => {
      const upload = await uploadPhoto((await api.signIn()).client);
      const { client } = await api.signIn();

      expect(await client[method](`/photos/${upload.data.remoteKey}`)).toMatchObject(
        createErrorMatcher(404, 'not_found'),
      );
    },
  );

  test('an upload without a token is not_authenticated', async () => {
    expect(await uploadPhoto(api.createClient())).toMatchObject(
      createErrorMatcher(401, 'not_authenticated'),
    );
  });

  test('a recordId that is not a UUID is refused', async () => {
    const { client } = await api.signIn();

    expect(await uploadPhoto(client, { recordId: '7' })).toMatchObject(
      createErrorMatcher(400, 'validation_failed'),
    );
  });

  test('a text file is refused', async () => {
    const { client } = await api.signIn();

    expect(await uploadPhoto(client, {}, Buffer.from('receipt'))).toMatchObject(
      createErrorMatcher(400, 'photo_unsupported_format'),
    );
  });

  test('a file over 10 MB is refused', async () => {
    const { client } = await api.signIn();

    expect(await uploadPhoto(client, {}, Buffer.alloc(10 * 1024 * 1024 + 1))).toMatchObject(
      createErrorMatcher(413, 'photo_too_large'),
    );
  });
});
