import struct
from io import BytesIO

import pytest
from PIL import ExifTags, Image, TiffTags
from PIL.Image import Transpose

from tests.api_calls import post_file, upload_file
from tests.responses import get_error
from tests.sample_files import build_image, encode_image

# The transposition that turns an upright image into the pixels that a camera stores with each orientation.
TRANSPOSE_BY_ORIENTATION = {
    1: None,
    2: Transpose.FLIP_LEFT_RIGHT,
    3: Transpose.ROTATE_180,
    4: Transpose.FLIP_TOP_BOTTOM,
    5: Transpose.TRANSPOSE,
    6: Transpose.ROTATE_90,
    7: Transpose.TRANSVERSE,
    8: Transpose.ROTATE_270,
}


@pytest.fixture
def store_image(supplier_client):
    def store_image(content, **query):
        path = upload_file(supplier_client, content)
        return Image.open(BytesIO(supplier_client.get(f"/files/{path}", query_string=query).data))

    return store_image


def build_oriented_photo(orientation):
    """An 80 x 40 photo that is white in its top left corner only, when displayed upright."""
    image = Image.new("RGB", (80, 40), "black")
    image.paste("white", (0, 0, 20, 20))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    transpose = TRANSPOSE_BY_ORIENTATION[orientation]
    return encode_image(image if transpose is None else image.transpose(transpose), "JPEG", exif=exif)


@pytest.mark.parametrize("query", [{}, {"size": "thumbnail"}], ids=["full", "thumbnail"])
@pytest.mark.parametrize("orientation", TRANSPOSE_BY_ORIENTATION)
def test_photo_is_stored_upright(store_image, orientation, query):
    image = store_image(build_oriented_photo(orientation), **query)

    assert image.size == (80, 40)
    assert image.convert("L").getpixel((5, 5)) > 200


def test_photo_with_a_malformed_exif_tag_is_stored_upright(store_image):
    header = b"Exif\0\0II*\0" + struct.pack("<IH", 8, 2)
    orientation_entry = struct.pack("<2H2I", ExifTags.Base.Orientation, TiffTags.SHORT, 1, 6)
    # The tag's value must be a number.
    malformed_entry = struct.pack("<2HI4s", ExifTags.Base.YResolution, TiffTags.ASCII, 3, b"72")
    content = build_image(size=(40, 80), exif=header + orientation_entry + malformed_entry + bytes(4))

    assert store_image(content).size == (80, 40)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_photo_with_unreadable_exif_is_accepted(supplier_client, image_format):
    content = build_image(image_format, exif=b"Exif\0\0unreadable")

    assert post_file(supplier_client, content).status_code == 201


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "HEIF"])
def test_gps_metadata_is_removed(store_image, image_format):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}

    assert dict(store_image(build_image(image_format, exif=exif.tobytes())).getexif()) == {}


def test_heic_is_converted_to_jpeg(store_image):
    assert store_image(build_image("HEIF")).format == "JPEG"


@pytest.mark.parametrize(
    ("size", "expected_size"), [((4000, 1000), (2048, 512)), ((1000, 4000), (512, 2048)), ((300, 200), (300, 200))]
)
def test_long_edge_is_limited_to_2048_pixels_without_upscaling(store_image, size, expected_size):
    assert store_image(build_image(size=size)).size == expected_size


@pytest.mark.usefixtures("storage")
def test_thumbnail_has_a_long_edge_of_400_pixels(store_image):
    assert store_image(build_image(size=(800, 600)), size="thumbnail").size == (400, 300)


def test_png_keeps_its_transparency(store_image):
    content = encode_image(Image.new("RGBA", (8, 8), (255, 0, 0, 100)), "PNG")

    assert store_image(content).getpixel((0, 0)) == (255, 0, 0, 100)


def test_16_bit_grayscale_png_keeps_its_brightness(store_image):
    content = encode_image(Image.new("I;16", (8, 8), 0x8000), "PNG")

    assert store_image(content).getpixel((0, 0)) == (128, 128, 128)


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
def test_image_over_120_megapixels_is_refused(supplier_client):
    content = encode_image(Image.new("1", (11_000, 11_000)), "PNG")

    assert get_error(post_file(supplier_client, content)) == (413, "file_too_large")


def test_document_has_no_thumbnail(supplier_client):
    path = upload_file(supplier_client)

    assert get_error(supplier_client.get(f"/files/{path}?size=thumbnail")) == (404, "not_found")
