"""Builds small files of each format that the upload tests need."""

import struct
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

from olefile import ENDOFCHAIN, FATSECT, MAGIC, NOSTREAM, STGTY_ROOT, STGTY_STREAM
from PIL import Image

PDF_CONTENT = b"%PDF-1.7\n1 0 obj\n<< /Type /Catalog >>\nendobj\n%%EOF\n"
XLSX_CONTENT_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet.main+xml"
OLE_SECTOR_BYTES = 512


def encode_image(image, image_format, **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def build_image(image_format="JPEG", size=(64, 48), **options):
    return encode_image(Image.new("RGB", size, "red"), image_format, **options)


def build_office_archive(content_type=XLSX_CONTENT_TYPE, *, padding_bytes=0, part_count=1):
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        for index in range(part_count):
            archive.writestr(f"part{index}.xml", "<part/>")
        override = f'<Override PartName="/part0.xml" ContentType="{content_type}"/>'
        archive.writestr("[Content_Types].xml", f"<Types>{override}{' ' * padding_bytes}</Types>")
    return output.getvalue()


def build_ole_container(stream_name, *, fat_sector_count=1):
    """A compound file of three sectors (header, FAT, directory) with one empty stream."""
    header = MAGIC + struct.pack("<16x5H6x", 0x3E, 3, 0xFFFE, 9, 6)
    header += struct.pack("<10I", 0, fat_sector_count, 1, 0, 4096, ENDOFCHAIN, 0, ENDOFCHAIN, 0, 0)
    fat = struct.pack("<2I", FATSECT, ENDOFCHAIN)
    directory = build_ole_entry("Root Entry", STGTY_ROOT, 1) + build_ole_entry(stream_name, STGTY_STREAM, NOSTREAM)
    return (
        header.ljust(OLE_SECTOR_BYTES, b"\xff")
        + fat.ljust(OLE_SECTOR_BYTES, b"\xff")
        + directory.ljust(OLE_SECTOR_BYTES, b"\0")
    )


def build_ole_entry(name, entry_type, child_index):
    encoded_name = f"{name}\0".encode("utf-16-le")
    return struct.pack(
        "<64sH2B3I36xIQ", encoded_name, len(encoded_name), entry_type, 1, NOSTREAM, NOSTREAM, child_index, ENDOFCHAIN, 0
    )
