from django.db.models.fields.files import FieldFile
from django.utils.html import format_html

from apps.toolkit.images import build_image_url


def render_thumbnail(image: FieldFile, *, height_px: int) -> str:
    if not image:
        return "–"
    return format_html(
        '<img src="{}" alt="" loading="lazy" style="height:{}px;max-width:none;border-radius:6px">',
        build_image_url(image),
        height_px,
    )
