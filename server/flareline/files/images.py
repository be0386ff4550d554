"""Converts an uploaded image to an upright JPEG or PNG without EXIF, XMP or text metadata."""

from dataclasses import dataclass
from io import BytesIO

from PIL import ExifTags, Image
from pillow_heif import register_heif_opener

MAX_IMAGE_PIXELS = 120_000_000
MAX_IMAGE_SIZE = (2048, 2048)
MAX_THUMBNAIL_SIZE = (400, 400)
JPEG_QUALITY = 85
TRANSPOSE_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}

register_heif_opener()
# Pillow only warns above this value and raises at twice the value, so normalize_image also checks it.
Image.MAX_IMAGE_PIXELS = MAX_IMAGE_PIXELS


@dataclass(frozen=True)
class NormalizedImage:
    mime_type: str
    content: bytes
    thumbnail: bytes


def normalize_image(content: bytes) -> NormalizedImage:
    with Image.open(BytesIO(content), formats=["JPEG", "PNG", "HEIF"]) as source:
        if source.width * source.height > MAX_IMAGE_PIXELS:
            raise Image.DecompressionBombError
        output_format = "PNG" if source.format == "PNG" else "JPEG"
        # A CMYK or grayscale profile does not describe the converted pixels.
        icc_profile = source.info.get("icc_profile") if source.mode in ("RGB", "RGBA") else None
        # Decoding at a reduced scale needs a fraction of the memory.
        source.draft(None, MAX_IMAGE_SIZE)
        image = _convert_to_rgb(source)
        image.thumbnail(MAX_IMAGE_SIZE)
        image = _apply_orientation(image)

    image.info.clear()
    normalized_content = _encode_image(image, output_format, icc_profile)
    image.thumbnail(MAX_THUMBNAIL_SIZE)
    thumbnail = _encode_image(image, output_format, icc_profile)
    return NormalizedImage(mime_type=Image.MIME[output_format], content=normalized_content, thumbnail=thumbnail)


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # convert() clips 16-bit samples instead of scaling them.
        image = image.point(lambda sample: sample / 256)
    mode = "RGBA" if image.format == "PNG" and image.has_transparency_data else "RGB"
    # convert() copies the pixels even if the mode is unchanged.
    return image if image.mode == mode else image.convert(mode)


def _apply_orientation(image: Image.Image) -> Image.Image:
    """Return an upright copy. ImageOps.exif_transpose rewrites every tag, and raises if any of them is malformed."""
    # A PNG is decoded when its EXIF data is read, and damaged pixels must raise.
    image.load()
    try:
        transpose = TRANSPOSE_BY_ORIENTATION.get(image.getexif().get(ExifTags.Base.Orientation, 1))
    # Pillow raises many unrelated exception types on malformed EXIF data.
    except Exception:
        transpose = None
    return image.copy() if transpose is None else image.transpose(transpose)


def _encode_image(image: Image.Image, output_format: str, icc_profile: bytes | None) -> bytes:
    output = BytesIO()
    image.save(output, output_format, quality=JPEG_QUALITY, icc_profile=icc_profile)
    return output.getvalue()
