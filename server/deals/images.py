"""Validation, resizing and storage of deal images."""

import hashlib
import io

from django.core.exceptions import ValidationError
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from PIL import Image, ImageOps

from core.imports import BYTES_PER_MEGABYTE
from deals.models import Deal

MAX_IMAGE_MEGABYTES = 10
MAX_IMAGE_MEGAPIXELS = 64
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
IMAGE_SIZE = (1080, 1080)
THUMBNAIL_SIZE = (288, 288)
WEBP_QUALITY = 80


def decode_image(data: bytes) -> Image.Image:
    """Return an upright RGB image within `IMAGE_SIZE`, without metadata.

    Raises `ValidationError` if `data` is too large, damaged or in another format.
    """
    if len(data) > MAX_IMAGE_MEGABYTES * BYTES_PER_MEGABYTE:
        raise ValidationError(f"The image is larger than {MAX_IMAGE_MEGABYTES} MB.")
    try:
        with Image.open(io.BytesIO(data), formats=ACCEPTED_FORMATS) as source:
            if source.width * source.height > MAX_IMAGE_MEGAPIXELS * 1_000_000:
                raise Image.DecompressionBombError
            source.draft("RGB", IMAGE_SIZE)
            foreground = ImageOps.exif_transpose(source).convert("RGBA")
    except Image.DecompressionBombError as error:
        raise ValidationError(f"The image has over {MAX_IMAGE_MEGAPIXELS} megapixels.") from error
    except (OSError, SyntaxError, ValueError) as error:
        raise ValidationError("The file is damaged, or not a JPEG, PNG or WebP image.") from error
    foreground.thumbnail(IMAGE_SIZE, Image.Resampling.LANCZOS)
    # A new image has no metadata. White keeps a transparent logo legible in the dark app.
    image = Image.new("RGB", foreground.size, "white")
    image.paste(foreground, mask=foreground)
    return image


def attach_image(*, deal: Deal, data: bytes) -> None:
    """Store `data` as an image and a thumbnail, and assign both to `deal` without saving it.

    The names derive from `data`, so the content of a URL never changes.
    """
    digest = hashlib.sha256(data).hexdigest()[:16]
    image_name, thumbnail_name = f"deals/{digest}.webp", f"deals/{digest}-small.webp"
    if not (default_storage.exists(image_name) and default_storage.exists(thumbnail_name)):
        image = decode_image(data)
        image_name = _store_webp(image_name, image)
        thumbnail = ImageOps.fit(image, THUMBNAIL_SIZE, Image.Resampling.LANCZOS)
        thumbnail_name = _store_webp(thumbnail_name, thumbnail)
    deal.image, deal.thumbnail = image_name, thumbnail_name


def delete_unused_images(*, image_name: str, thumbnail_name: str) -> None:
    if image_name and not Deal.objects.filter(image=image_name).exists():
        default_storage.delete(image_name)
        default_storage.delete(thumbnail_name)


def _store_webp(name: str, image: Image.Image) -> str:
    buffer = io.BytesIO()
    image.save(buffer, "WEBP", quality=WEBP_QUALITY)
    return default_storage.save(name, ContentFile(buffer.getvalue()))
