"""Writes an image that compresses like a photo: `python -m sample_photo WIDTH HEIGHT PATH`."""

import hashlib
import sys
from pathlib import Path

from PIL import Image

NOISE_SIDE_PIXELS = 640


def write_sample_photo(width: int, height: int, path: Path) -> None:
    pixels = hashlib.shake_128(b"seed").digest(NOISE_SIDE_PIXELS**2 * 3)
    noise = Image.frombytes("RGB", (NOISE_SIDE_PIXELS, NOISE_SIDE_PIXELS), pixels)
    # With interpolated pixels, a lossless 50-megapixel file would exceed the upload limit.
    resampling = Image.Resampling.NEAREST if path.suffix == ".png" else Image.Resampling.BILINEAR
    noise.resize((width, height), resampling).save(path, quality=85, method=0)


if __name__ == "__main__":
    write_sample_photo(int(sys.argv[1]), int(sys.argv[2]), Path(sys.argv[3]))
