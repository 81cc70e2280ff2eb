import random
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from core.errors import ApiError
from photos.images import reencode_image
from testing.images import encode_image

FORMATS = ["JPEG", "PNG", "WEBP"]


def reencode(content):
    return Image.open(BytesIO(reencode_image(BytesIO(content))))


def get_error_code(content):
    with pytest.raises(ApiError) as exception_info:
        reencode(content)
    return exception_info.value.code


def create_exif(orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.Base.Model] = "private camera"
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (52.0, 31.0, 12.0)
    return exif


@pytest.mark.parametrize("image_format", FORMATS)
def test_output_is_a_jpeg_without_gps_or_other_metadata(image_format):
    content = encode_image(
        image_format=image_format, exif=create_exif(), comment=b"private", xmp=b"<private/>"
    )
    assert Image.open(BytesIO(content)).getexif().get_ifd(ExifTags.IFD.GPSInfo)

    output = reencode_image(BytesIO(content + b"private trailer"))

    image = Image.open(BytesIO(output))
    assert (image.format, image.size) == ("JPEG", (256, 256))
    assert [marker for marker, _ in image.applist] == ["APP0"]
    assert b"private" not in output


@pytest.mark.parametrize("image_format", FORMATS)
def test_orientation_is_applied_to_the_pixels(image_format):
    source = Image.new("RGB", (64, 32), "white")
    source.paste("black", (0, 0, 32, 32))

    image = reencode(encode_image(source, image_format, exif=create_exif(orientation=6)))

    grayscale = image.convert("L")
    assert image.size == (32, 64)
    assert [grayscale.getpixel((16, y)) for y in (8, 56)] == pytest.approx([0, 255], abs=4)


@pytest.mark.parametrize(
    ("source", "image_format", "expected_color"),
    [
        (Image.new("RGBA", (16, 16), (0, 0, 0, 0)), "PNG", (255, 255, 255)),
        (Image.new("LA", (16, 16), (0, 0)), "PNG", (255, 255, 255)),
        (Image.new("I;16", (16, 16), 0x4000), "PNG", (64, 64, 64)),
        (Image.new("RGB", (16, 16), "red").quantize(), "PNG", (255, 0, 0)),
        (Image.new("CMYK", (16, 16), (0, 255, 255, 0)), "JPEG", (255, 0, 0)),
    ],
)
def test_color_modes_keep_their_appearance(source, image_format, expected_color):
    image = reencode(encode_image(source, image_format))

    assert image.getpixel((8, 8)) == pytest.approx(expected_color, abs=3)


def test_image_at_the_pixel_limit_is_scaled_down():
    assert reencode(encode_image(Image.new("L", (10_000, 5_000)))).size == (2560, 1280)


@pytest.mark.parametrize("size", [(10_000, 5_001), (15_000, 15_000)])
def test_image_past_the_pixel_limit_is_refused(size):
    assert get_error_code(encode_image(Image.new("1", size), "PNG")) == "photo_too_many_pixels"


@pytest.mark.parametrize("image_format", FORMATS)
def test_truncated_image_is_refused(image_format):
    content = encode_image(image_format=image_format)

    assert get_error_code(content[: len(content) // 2]) == "photo_corrupt"


@pytest.mark.parametrize("image_format", ["GIF", "TIFF", "EPS"])
def test_other_image_format_is_refused(image_format):
    assert get_error_code(encode_image(image_format=image_format)) == "photo_unsupported_format"


@pytest.mark.filterwarnings("ignore:::PIL")
@pytest.mark.parametrize("image_format", FORMATS)
def test_damaged_image_is_either_stored_or_refused(image_format):
    generator = random.Random(1)
    original = encode_image(Image.new("RGB", (32, 16)), image_format, exif=create_exif(6))
    outcomes = set()

    for _ in range(300):
        content = bytearray(original)
        for _ in range(2):
            content[generator.randrange(len(content))] = generator.randrange(256)
        try:
            outcomes.add(reencode(content).format)
        except ApiError as error:
            outcomes.add(error.code.status)

    assert outcomes == {"JPEG", 400}
