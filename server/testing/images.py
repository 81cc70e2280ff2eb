from io import BytesIO
from uuid import uuid4

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image


def encode_image(image: Image.Image | None = None, image_format: str = "JPEG", **options) -> bytes:
    output = BytesIO()
    (image or Image.radial_gradient("L").convert("RGB")).save(output, image_format, **options)
    return output.getvalue()


def upload_photo(client, content: bytes | None = None, **fields):
    file = SimpleUploadedFile("receipt.jpg", encode_image() if content is None else content)
    return client.post("/photos", {"recordId": uuid4(), "file": file, **fields}, format="multipart")


def list_files(directory) -> list:
    return [path for path in directory.rglob("*") if path.is_file()]
