"""Distinguishes Excel workbooks from other Office files, which use the same ZIP and OLE containers."""

from io import BytesIO
from xml.etree import ElementTree
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

from olefile import OleFileIO

XLS_MIME_TYPE = "application/vnd.ms-excel"
XLSX_MIME_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
XLSX_WORKBOOK_CONTENT_TYPE = f"{XLSX_MIME_TYPE}.main+xml"

ZIP_ENTRY_SIGNATURE = b"PK\x01\x02"
MAX_ZIP_ENTRY_COUNT = 10_000
MAX_CONTENT_TYPES_BYTES = 2 * 1024**2

OLE_FAT_SECTOR_COUNT_FIELD = slice(44, 48)
# A file of 15 MB needs 240.
MAX_OLE_FAT_SECTOR_COUNT = 512


def detect_zip_workbook_type(content: bytes) -> str:
    """Return the MIME type of a workbook in a ZIP container, or raise. No worksheet is decompressed."""
    if content.count(ZIP_ENTRY_SIGNATURE) > MAX_ZIP_ENTRY_COUNT:
        raise ValueError(f"the archive has more than {MAX_ZIP_ENTRY_COUNT} entries")
    with ZipFile(BytesIO(content)) as archive:
        entry = archive.getinfo("[Content_Types].xml")
        # zipfile does not bound the decompressed size for other methods, and Excel uses none of them.
        if entry.compress_type not in (ZIP_STORED, ZIP_DEFLATED):
            raise ValueError(f"compress_type={entry.compress_type} is not supported")
        if entry.file_size > MAX_CONTENT_TYPES_BYTES:
            raise ValueError(f"{entry.filename} exceeds {MAX_CONTENT_TYPES_BYTES} bytes")
        with archive.open(entry) as entry_file:
            content_types = ElementTree.fromstring(entry_file.read(MAX_CONTENT_TYPES_BYTES))
    if not any(element.get("ContentType") == XLSX_WORKBOOK_CONTENT_TYPE for element in content_types):
        raise ValueError("the archive declares no XLSX workbook")
    return XLSX_MIME_TYPE


def detect_ole_workbook_type(content: bytes, file_name: str) -> str:
    """Return the MIME type of a workbook in an OLE container, or raise."""
    # olefile reads as many sectors as the header declares, even from a cyclic chain.
    if int.from_bytes(content[OLE_FAT_SECTOR_COUNT_FIELD], "little") > MAX_OLE_FAT_SECTOR_COUNT:
        raise ValueError(f"the container declares more than {MAX_OLE_FAT_SECTOR_COUNT} FAT sectors")
    with OleFileIO(BytesIO(content)) as container:
        # Excel 95 names the stream "Book".
        if container.exists("Workbook") or container.exists("Book"):
            return XLS_MIME_TYPE
        # Encrypted Word, PowerPoint and Excel files have the same structure, so only the name can decide.
        if container.exists("EncryptedPackage") and file_name.lower().endswith(".xlsx"):
            return XLSX_MIME_TYPE
    raise ValueError("the container has no workbook stream")
