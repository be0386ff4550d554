"""Renders a table as a one-page PDF or a one-sheet Excel workbook."""

from io import BytesIO
from xml.sax.saxutils import escape, quoteattr
from zipfile import ZIP_DEFLATED, ZipFile

from PIL import Image, ImageDraw

from dev.database.schemas import Table

PAGE_WIDTH, PAGE_HEIGHT, PAGE_DPI = 1240, 1754, 150
PAGE_MARGIN = 100
TABLE_TOP = 220
ROW_HEIGHT = 64

OOXML = "http://schemas.openxmlformats.org"
SPREADSHEET_NAMESPACE = f"{OOXML}/spreadsheetml/2006/main"
RELATIONSHIP_NAMESPACE = f"{OOXML}/officeDocument/2006/relationships"
SPREADSHEET_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml"
CONTENT_TYPES = (
    f'<Types xmlns="{OOXML}/package/2006/content-types">'
    '<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>'
    f'<Override PartName="/xl/workbook.xml" ContentType="{SPREADSHEET_TYPE}.sheet.main+xml"/>'
    f'<Override PartName="/xl/worksheets/sheet1.xml" ContentType="{SPREADSHEET_TYPE}.worksheet+xml"/>'
    "</Types>"
)


def build_pdf(title: str, rows: Table) -> bytes:
    page = Image.new("RGB", (PAGE_WIDTH, PAGE_HEIGHT), "white")
    draw = ImageDraw.Draw(page)
    draw.text((PAGE_MARGIN, PAGE_MARGIN), title, fill="black", font_size=52)
    column_width = (PAGE_WIDTH - 2 * PAGE_MARGIN) // len(rows[0])
    for row_index, row in enumerate(rows):
        top = TABLE_TOP + row_index * ROW_HEIGHT
        fill = "whitesmoke" if row_index == 0 else "white"
        for column_index, value in enumerate(row):
            left = PAGE_MARGIN + column_index * column_width
            draw.rectangle((left, top, left + column_width, top + ROW_HEIGHT), fill=fill, outline="silver")
            draw.text((left + 16, top + ROW_HEIGHT / 2), str(value), fill="black", anchor="lm", font_size=24)
    output = BytesIO()
    page.save(output, "PDF", resolution=PAGE_DPI, title=title)
    return output.getvalue()


def build_xlsx(title: str, rows: Table) -> bytes:
    workbook = (
        f'<workbook xmlns="{SPREADSHEET_NAMESPACE}" xmlns:r="{RELATIONSHIP_NAMESPACE}">'
        f'<sheets><sheet name={quoteattr(title)} sheetId="1" r:id="rId1"/></sheets></workbook>'
    )
    row_elements = "".join(f"<row>{''.join(map(_build_cell, row))}</row>" for row in rows)
    worksheet = (
        f'<worksheet xmlns="{SPREADSHEET_NAMESPACE}">'
        f'<cols><col min="1" max="{len(rows[0])}" width="24" customWidth="1"/></cols>'
        f"<sheetData>{row_elements}</sheetData></worksheet>"
    )
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr("[Content_Types].xml", CONTENT_TYPES)
        archive.writestr("_rels/.rels", _build_relationship("officeDocument", "xl/workbook.xml"))
        archive.writestr("xl/workbook.xml", workbook)
        archive.writestr("xl/_rels/workbook.xml.rels", _build_relationship("worksheet", "worksheets/sheet1.xml"))
        archive.writestr("xl/worksheets/sheet1.xml", worksheet)
    return output.getvalue()


def _build_cell(value: str | int) -> str:
    if isinstance(value, int):
        return f"<c><v>{value}</v></c>"
    return f'<c t="inlineStr"><is><t>{escape(value)}</t></is></c>'


def _build_relationship(relationship_type: str, target: str) -> str:
    return (
        f'<Relationships xmlns="{OOXML}/package/2006/relationships">'
        f'<Relationship Id="rId1" Type="{RELATIONSHIP_NAMESPACE}/{relationship_type}" Target="{target}"/>'
        "</Relationships>"
    )
