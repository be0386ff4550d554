import pytest
from werkzeug.http import parse_options_header

from flareline.report_records.attachments import Attachment
from tests.api_calls import post_file, upload_file
from tests.database import count_rows
from tests.responses import get_error, get_invalid_fields
from tests.sample_files import PDF_CONTENT, build_image, build_office_archive, build_ole_container

pytestmark = pytest.mark.usefixtures("storage")

MEGABYTE = 1024**2
XLSX_MIME_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"

ACCEPTED_FILES = {
    "photo.jpg": (build_image("JPEG"), "image", "image/jpeg"),
    "png-content.pdf": (build_image("PNG"), "image", "image/png"),
    "heic-content.jpg": (build_image("HEIF"), "image", "image/jpeg"),
    "no-extension": (PDF_CONTENT, "pdf", "application/pdf"),
    "leading-blank-line.pdf": (b"\r\n" + PDF_CONTENT, "pdf", "application/pdf"),
    "xlsx-content.xls": (build_office_archive(), "spreadsheet", XLSX_MIME_TYPE),
    "excel-97.xls": (build_ole_container("Workbook"), "spreadsheet", "application/vnd.ms-excel"),
    "excel-95.xls": (build_ole_container("Book"), "spreadsheet", "application/vnd.ms-excel"),
    "encrypted.XLSX": (build_ole_container("EncryptedPackage"), "spreadsheet", XLSX_MIME_TYPE),
}

REFUSED_FILES = {
    "empty.pdf": b"",
    "html-content.pdf": b"<html>%PDF-1.7</html>",
    "gif-content.jpg": build_image("GIF"),
    "truncated.jpg": build_image("JPEG", size=(800, 600))[:1000],
    "truncated.png": build_image("PNG", size=(800, 600))[:1000],
    "macros.xlsx": build_office_archive("application/vnd.ms-excel.sheet.macroEnabled.main+xml"),
    "truncated.xlsx": build_office_archive()[:-30],
    "oversized-content-types.xlsx": build_office_archive(padding_bytes=3 * MEGABYTE),
    "too-many-entries.xlsx": build_office_archive(part_count=10_000),
    "word-content.xls": build_ole_container("WordDocument"),
    "oversized-fat.xls": build_ole_container("Workbook", fat_sector_count=1_000_000),
    "encrypted.docx": build_ole_container("EncryptedPackage"),
}


@pytest.mark.parametrize("name", ACCEPTED_FILES)
def test_type_is_decided_by_content(supplier_client, name):
    content, expected_kind, expected_mime_type = ACCEPTED_FILES[name]

    attachment = post_file(supplier_client, content, name).json

    assert (attachment["kind"], attachment["mimeType"]) == (expected_kind, expected_mime_type)


@pytest.mark.parametrize("name", REFUSED_FILES)
def test_unsupported_content_is_refused_without_a_write(supplier_client, name):
    assert get_error(post_file(supplier_client, REFUSED_FILES[name], name)) == (415, "unsupported_file_type")
    assert count_rows(Attachment) == 0


@pytest.mark.parametrize("content", [PDF_CONTENT, build_office_archive()], ids=["pdf", "xlsx"])
def test_document_is_stored_byte_for_byte(supplier_client, content):
    path = upload_file(supplier_client, content)

    assert supplier_client.get(f"/files/{path}").data == content


def test_file_of_exactly_15_mb_is_accepted(supplier_client):
    assert post_file(supplier_client, PDF_CONTENT.ljust(15 * MEGABYTE)).json["sizeBytes"] == 15 * MEGABYTE


@pytest.mark.parametrize("size_bytes", [15 * MEGABYTE + 1, 20 * MEGABYTE])
def test_file_over_15_mb_is_refused(supplier_client, size_bytes):
    assert get_error(post_file(supplier_client, PDF_CONTENT.ljust(size_bytes))) == (413, "file_too_large")


@pytest.mark.parametrize("file_name", ["фото.jpg", "火災報告.xlsx", 'stock "final"; 50%.pdf'])
def test_file_name_survives_upload_and_download(supplier_client, file_name):
    attachment = post_file(supplier_client, fileName=file_name).json

    header = supplier_client.get(f"/files/{attachment['path']}").headers["Content-Disposition"]

    assert attachment["fileName"] == file_name
    assert parse_options_header(header) == ("attachment", {"filename": file_name})


def test_file_name_defaults_to_the_name_of_the_file_part(supplier_client):
    assert post_file(supplier_client, name="отчёт.pdf").json["fileName"] == "отчёт.pdf"


def test_path_separators_and_control_characters_in_a_name_are_replaced(supplier_client):
    assert post_file(supplier_client, fileName="Q1/Q2\\stock\nlist.pdf").json["fileName"] == "Q1_Q2_stock_list.pdf"


@pytest.mark.parametrize("name_field", ["name", "fileName"])
def test_file_name_over_255_characters_is_refused(supplier_client, name_field):
    assert get_invalid_fields(post_file(supplier_client, **{name_field: "x" * 256})) == ["fileName"]


@pytest.mark.parametrize("form", [{"fileName": "photo.jpg"}, {"file": "text instead of a file"}])
def test_file_part_is_required(supplier_client, form):
    assert get_invalid_fields(supplier_client.post("/files", data=form, content_type="multipart/form-data")) == ["file"]


def test_json_body_is_refused(supplier_client):
    assert get_error(supplier_client.post("/files", json={"file": "text"})) == (422, "validation_error")
