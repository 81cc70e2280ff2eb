import { randomUUID } from 'node:crypto';

import { type Context, Hono } from 'hono';
import { z } from 'zod';

import type { AccountStore } from './accountStore';
import { StandInError, validateBody } from './standInError';

const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
/** The first bytes of a JPEG, PNG and WebP file. The stand-in does not decode an image. */
const IMAGE_SIGNATURES = ['ffd8ff', '89504e47', '52494646'];

const uploadSchema = z.object({
  recordId: z.guid(),
  photoId: z.guid().optional(),
  file: z.instanceof(Blob),
});

async function validateImage(file: Blob): Promise<void> {
  if (file.size > MAX_PHOTO_BYTES) throw new StandInError('photo_too_large');
  const firstBytes = Buffer.from(await file.slice(0, 4).arrayBuffer()).toString('hex');
  if (!IMAGE_SIGNATURES.some((signature) => firstBytes.startsWith(signature))) {
    throw new StandInError('photo_unsupported_format');
  }
}

export function createPhotoRoutes(accounts: AccountStore): Hono {
  const getPhotos = (context: Context) =>
    accounts.authenticate(context.req.header('Authorization')).account.photos;

  return new Hono()
    .post('/', async (context) => {
      const photos = getPhotos(context);
      const { photoId, file } = validateBody(uploadSchema, await context.req.parseBody());
      await validateImage(file);
      const remoteKey = photoId ?? randomUUID();
      if (!photos.has(remoteKey)) photos.set(remoteKey, file);
      return context.json({ remoteKey }, 201);
    })
    .get('/:remoteKey', async (context) => {
      const file = getPhotos(context).get(context.req.param('remoteKey'));
      if (!file) throw new StandInError('not_found');
      return context.body(await file.arrayBuffer(), 200, { 'Content-Type': 'image/jpeg' });
    })
    .delete('/:remoteKey', (context) => {
      if (!getPhotos(context).delete(context.req.param('remoteKey')))
        throw new StandInError('not_found');
      return context.body(null, 204);
    });
}
