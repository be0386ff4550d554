"""Decides an upload's type from its content and produces the bytes to store."""

import re
from dataclasses import dataclass

from olefile import MAGIC as OLE_SIGNATURE
from PIL.Image import DecompressionBombError

from flareline.errors import ApiError, ErrorCode
from flareline.files.images import MAX_IMAGE_PIXELS, normalize_image
from flareline.files.spreadsheets import detect_ole_workbook_type, detect_zip_workbook_type
from flareline.report_records.attachments import AttachmentKind

ZIP_SIGNATURE = b"PK\x03\x04"
# Some generators write a byte order mark or blank lines before the header, which viewers accept.
PDF_HEADER = re.compile(rb"(\xef\xbb\xbf)?\s{0,1024}%PDF-\d")


@dataclass(frozen=True)
class ProcessedFile:
    kind: AttachmentKind
    mime_type: str
    content: bytes
    thumbnail: bytes | None = None


def process_file(content: bytes, file_name: str) -> ProcessedFile:
    try:
        return _parse_file(content, file_name)
    except DecompressionBombError as error:
        raise ApiError(ErrorCode.FILE_TOO_LARGE, f"The image has more than {MAX_IMAGE_PIXELS} pixels") from error
    # The parsers raise many unrelated exception types on malformed content.
    except Exception as error:
        raise ApiError(
            ErrorCode.UNSUPPORTED_FILE_TYPE,
            f"file_name={file_name!r} is not a readable JPEG, PNG, HEIC, PDF, XLS or XLSX file",
        ) from error


def _parse_file(content: bytes, file_name: str) -> ProcessedFile:
    if PDF_HEADER.match(content):
        return ProcessedFile(AttachmentKind.PDF, "application/pdf", content)
    if content.startswith(ZIP_SIGNATURE):
        return ProcessedFile(AttachmentKind.SPREADSHEET, detect_zip_workbook_type(content), content)
    if content.startswith(OLE_SIGNATURE):
        return ProcessedFile(AttachmentKind.SPREADSHEET, detect_ole_workbook_type(content, file_name), content)
    image = normalize_image(content)
    return ProcessedFile(AttachmentKind.IMAGE, image.mime_type, image.content, image.thumbnail)
