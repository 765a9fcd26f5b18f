from io import BytesIO

import pytest
from PIL import ExifTags, Image

from rowan.domain.images import PhotoSize, TooManyPixelsError, UnreadableImageError, encode_image


def save_image(image, image_format, **options):
    file = BytesIO()
    image.save(file, image_format, **options)
    file.seek(0)
    return file


def open_variant(encoded_image, size=PhotoSize.FULL):
    return Image.open(BytesIO(encoded_image.variants[size]))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "HEIF", "WEBP", "GIF", "TIFF", "BMP"])
def test_converts_each_accepted_format_to_jpeg(image_format):
    encoded_image = encode_image(save_image(Image.new("RGB", (96, 64), "red"), image_format))

    variant = open_variant(encoded_image)
    assert (variant.format, variant.size) == ("JPEG", (96, 64))


def test_scales_each_variant_to_its_maximum_edge():
    encoded_image = encode_image(save_image(Image.new("RGB", (4000, 2000)), "JPEG"))

    assert (encoded_image.width, encoded_image.height) == (2560, 1280)
    assert open_variant(encoded_image, PhotoSize.MEDIUM).size == (1200, 600)
    assert open_variant(encoded_image, PhotoSize.THUMBNAIL).size == (400, 200)


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF"])
def test_applies_exif_orientation(image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    file = save_image(Image.new("RGB", (96, 64)), image_format, exif=exif.tobytes())

    assert open_variant(encode_image(file)).size == (64, 96)


def test_drops_exif_xmp_and_comment():
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "MARKER"
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSMapDatum] = "MARKER"
    file = save_image(Image.new("RGB", (8, 8)), "JPEG", exif=exif, xmp=b"MARKER", comment="MARKER")

    variants = encode_image(file).variants

    assert [size for size, content in variants.items() if b"MARKER" in content] == []


def test_renders_transparency_as_white():
    encoded_image = encode_image(save_image(Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG"))

    assert open_variant(encoded_image).getpixel((0, 0)) == (255, 255, 255)


def test_keeps_the_brightness_of_a_16_bit_scan():
    encoded_image = encode_image(save_image(Image.new("I;16", (8, 8), 32768), "PNG"))

    assert open_variant(encoded_image).getpixel((0, 0)) == (128, 128, 128)


@pytest.mark.parametrize("content", [b"", b"plain text", b"<svg></svg>", b"%!PS-Adobe-3.0 EPSF"])
def test_refuses_a_file_that_is_not_an_accepted_image(content):
    with pytest.raises(UnreadableImageError):
        encode_image(BytesIO(content))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "HEIF"])
def test_refuses_a_truncated_image(image_format):
    content = save_image(Image.effect_noise((200, 200), 50), image_format).read()

    with pytest.raises(UnreadableImageError):
        encode_image(BytesIO(content[: len(content) // 2]))


@pytest.mark.parametrize("dimensions", [(8000, 7000), (15000, 15000)])
def test_refuses_more_than_50_megapixels(dimensions):
    with pytest.raises(TooManyPixelsError):
        encode_image(save_image(Image.new("1", dimensions), "PNG"))
