"""Validation and re-encoding of uploaded images."""

import struct
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from typing import IO

from django.conf import settings
from PIL import ExifTags, Image, ImageOps, UnidentifiedImageError

from core.errors import ApiError, ErrorCode

ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP"]
MAX_SIDE_PIXELS = 2560
JPEG_QUALITY = 85
# What Pillow's decoders raise for malformed input.
DECODING_ERRORS = (EOFError, IndexError, OSError, SyntaxError, TypeError, ValueError, struct.error)

# A decoded image can take hundreds of megabytes, so a process holds at most two at a time.
_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="image")


class TooManyPixelsError(ApiError):
    def __init__(self) -> None:
        message = f"The image exceeds {settings.MAX_PHOTO_PIXELS} pixels."
        super().__init__(ErrorCode.PHOTO_TOO_MANY_PIXELS, message)


def reencode_image(file: IO[bytes]) -> bytes:
    """Decodes all of `file` and returns an upright JPEG without metadata.

    An image with a side longer than `MAX_SIDE_PIXELS` is scaled down.
    """
    try:
        return _executor.submit(_convert_to_jpeg, file).result()
    except UnidentifiedImageError as error:
        message = "The file is not a JPEG, PNG or WebP image."
        raise ApiError(ErrorCode.PHOTO_UNSUPPORTED_FORMAT, message) from error
    except Image.DecompressionBombError as error:
        raise TooManyPixelsError from error
    except DECODING_ERRORS as error:
        raise ApiError(ErrorCode.PHOTO_CORRUPT, "The image is truncated or corrupt.") from error


def _convert_to_jpeg(file: IO[bytes]) -> bytes:
    with Image.open(file, formats=ACCEPTED_FORMATS) as source:
        if source.width * source.height > settings.MAX_PHOTO_PIXELS:
            raise TooManyPixelsError
        # A JPEG is scaled while it is decoded, which saves most of the memory.
        source.draft("RGB", (MAX_SIDE_PIXELS, MAX_SIDE_PIXELS))
        source.load()
        orientation = source.getexif().get(ExifTags.Base.Orientation)
        image = _convert_to_rgb(source)
        image.thumbnail((MAX_SIDE_PIXELS, MAX_SIDE_PIXELS))
        # Detaches the pixels from the decoder, which restores the file's metadata on each load().
        image = image.copy()

    # save() copies comments and XMP from `info`. Clearing it first also keeps exif_transpose()
    # from serializing the other EXIF tags, which fails if one is malformed.
    image.info.clear()
    image.getexif()[ExifTags.Base.Orientation] = orientation
    ImageOps.exif_transpose(image, in_place=True)
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # convert() clips 16-bit values instead of scaling them, which would turn a scan white.
        return image.point(lambda value: value / 256).convert("RGB")
    if image.has_transparency_data:
        foreground = image if image.mode == "RGBA" else image.convert("RGBA")
        background = Image.new("RGB", image.size, "white")
        background.paste(foreground, mask=foreground)
        return background
    return image if image.mode == "RGB" else image.convert("RGB")
