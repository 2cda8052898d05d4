"""Validates, re-encodes and addresses uploaded images."""

from io import BytesIO
from typing import Any, Literal
from urllib.parse import urlsplit

from django.conf import settings
from django.core.exceptions import ValidationError
from django.core.files.base import ContentFile, File
from django.db.models.fields.files import FieldFile
from PIL import Image, ImageOps

MAX_IMAGE_MEGABYTES = 5
MAX_IMAGE_MEGAPIXELS = 25
MAX_LOGO_SIDE_PX = 1024
MAX_ARTWORK_SIDE_PX = 1600
ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP"]

TOO_MANY_PIXELS_MESSAGE = f"Choose an image of {MAX_IMAGE_MEGAPIXELS} megapixels or fewer."


def encode_logo(upload: "File[Any]") -> "ContentFile[bytes]":
    return _encode_image(_decode_image(upload, MAX_LOGO_SIDE_PX), "png")


def encode_artwork(upload: "File[Any]") -> "ContentFile[bytes]":
    image = _decode_image(upload, MAX_ARTWORK_SIDE_PX)
    opaque_image = Image.alpha_composite(Image.new("RGBA", image.size, "white"), image)
    return _encode_image(opaque_image.convert("RGB"), "jpeg")


def build_image_url(image: FieldFile) -> str | None:
    """Return the storage's own URL, or this server's when the storage gives only a path."""
    if not image:
        return None
    url = image.url
    return url if urlsplit(url).netloc else settings.PUBLIC_URL + url


def _decode_image(upload: "File[Any]", max_side_px: int) -> Image.Image:
    """Return the upright pixels without metadata. The format is detected from the bytes."""
    if upload.size > MAX_IMAGE_MEGABYTES * 1024 * 1024:
        message = f"Choose an image of {MAX_IMAGE_MEGABYTES} MB or less."
        raise ValidationError(message, code="image_too_large")
    try:
        with Image.open(upload, formats=ACCEPTED_FORMATS) as source:
            if source.width * source.height > MAX_IMAGE_MEGAPIXELS * 10**6:
                raise ValidationError(TOO_MANY_PIXELS_MESSAGE, code="image_too_many_pixels")
            image = ImageOps.exif_transpose(source).convert("RGBA")
    except Image.DecompressionBombError as error:
        raise ValidationError(TOO_MANY_PIXELS_MESSAGE, code="image_too_many_pixels") from error
    # Pillow reports a corrupt PNG chunk as SyntaxError.
    except (OSError, SyntaxError, ValueError) as error:
        message = "We couldn’t read that file. Choose a JPEG, PNG or WebP image."
        raise ValidationError(message, code="image_unreadable") from error
    image.thumbnail((max_side_px, max_side_px))
    image.info.clear()
    return image


def _encode_image(image: Image.Image, image_format: Literal["png", "jpeg"]) -> "ContentFile[bytes]":
    output = BytesIO()
    image.save(output, image_format, quality=90, subsampling=0)
    return ContentFile(output.getvalue(), name=f"image.{image_format}")
