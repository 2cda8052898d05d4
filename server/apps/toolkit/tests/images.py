from io import BytesIO

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image


def create_image_bytes(size=(64, 32), image_format="PNG", mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


def create_upload(content=None, name="logo.png"):
    return SimpleUploadedFile(name, create_image_bytes() if content is None else content)
