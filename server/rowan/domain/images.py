"""Re-encodes an uploaded image as upright JPEG variants without metadata."""

from dataclasses import dataclass
from enum import StrEnum
from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps
from pillow_heif import register_heif_opener

from rowan.domain.limits import MAX_PHOTO_PIXELS

register_heif_opener()

# An explicit list, because Pillow would also open EPS, which runs an external interpreter.
_ACCEPTED_FORMATS = ("JPEG", "PNG", "HEIF", "WEBP", "GIF", "TIFF", "BMP")
_JPEG_QUALITY = 85
# Pillow and libheif report a damaged file with any of these.
_DECODING_ERRORS = (OSError, ValueError, SyntaxError, EOFError, RuntimeError)


class PhotoSize(StrEnum):
    THUMBNAIL = "thumbnail"
    MEDIUM = "medium"
    FULL = "full"


# Largest first: each variant is scaled down from the previous one.
_MAX_EDGE_PIXELS = {PhotoSize.FULL: 2560, PhotoSize.MEDIUM: 1200, PhotoSize.THUMBNAIL: 400}


class UnreadableImageError(ValueError):
    """The file is damaged or is not an image in an accepted format."""


class TooManyPixelsError(ValueError):
    def __init__(self) -> None:
        super().__init__(f"The image has more than {MAX_PHOTO_PIXELS} pixels")


@dataclass(frozen=True, slots=True)
class EncodedImage:
    """`width` and `height` are those of the full-size variant."""

    width: int
    height: int
    variants: dict[PhotoSize, bytes]


def encode_image(file: BinaryIO) -> EncodedImage:
    """Raises UnreadableImageError or TooManyPixelsError."""
    try:
        image = _decode_image(file)
    except TooManyPixelsError:
        raise
    except Image.DecompressionBombError as error:
        raise TooManyPixelsError from error
    except _DECODING_ERRORS as error:
        formats = ", ".join(_ACCEPTED_FORMATS)
        raise UnreadableImageError(f"The file is not a readable image ({formats})") from error

    width, height = image.size
    variants = {}
    for size, max_edge in _MAX_EDGE_PIXELS.items():
        image.thumbnail((max_edge, max_edge))
        variants[size] = _encode_jpeg(image)
    return EncodedImage(width, height, variants)


def _decode_image(file: BinaryIO) -> Image.Image:
    with Image.open(file, formats=_ACCEPTED_FORMATS) as source:
        # Only the header has been read, so an oversized image is refused before it takes memory.
        if source.width * source.height > MAX_PHOTO_PIXELS:
            raise TooManyPixelsError
        max_edge = _MAX_EDGE_PIXELS[PhotoSize.FULL]
        source.draft(None, (max_edge, max_edge))
        ImageOps.exif_transpose(source, in_place=True)
        image = _convert_to_rgb(source)
        image.thumbnail((max_edge, max_edge))
        # The colour profile is all that is kept: without it, phone photos look washed out.
        has_rgb_profile = source.mode in ("RGB", "RGBA") and "icc_profile" in source.info
        image.info = {"icc_profile": source.info["icc_profile"]} if has_rgb_profile else {}
        return image


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode.startswith("I;16"):
        # A direct conversion clips 16-bit scans to white.
        return image.convert("I").point(lambda value: value / 256).convert("RGB")
    if image.has_transparency_data:
        foreground = image.convert("RGBA")
        background = Image.new("RGB", image.size, "white")
        background.paste(foreground, mask=foreground)
        return background
    return image.convert("RGB")


def _encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=_JPEG_QUALITY, icc_profile=image.info.get("icc_profile"))
    return output.getvalue()
