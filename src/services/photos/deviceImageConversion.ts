import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { MAX_PHOTO_PIXELS_PER_SIDE } from '@/domain/limits';

const JPEG_QUALITY = 0.8;

/**
 * Writes the image at `sourceUri` to a temporary JPEG and resolves to its URI. Decoding applies the
 * orientation, and encoding from the bitmap drops all metadata.
 */
export async function convertToJpeg(
  sourceUri: string,
  maxSideLength = MAX_PHOTO_PIXELS_PER_SIDE,
): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  // Released explicitly: the garbage collector would let several full-size bitmaps accumulate.
  const nativeObjects: { release(): void }[] = [context];
  try {
    let image = await context.renderAsync();
    nativeObjects.push(image);
    if (Math.max(image.width, image.height) > maxSideLength) {
      const longSide = image.width > image.height ? 'width' : 'height';
      image = await context.resize({ [longSide]: maxSideLength }).renderAsync();
      nativeObjects.push(image);
    }
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return uri;
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}
