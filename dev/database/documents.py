"""Renders a table as a one-page PDF or a one-sheet Excel workbook."""

from io import BytesIO

from PIL import Image, ImageDraw
from xlsxwriter import Workbook

from dev.database.schemas import Table

PAGE_WIDTH, PAGE_HEIGHT, PAGE_DPI = 1240, 1754, 150
PAGE_MARGIN = 100
TABLE_TOP = 220
ROW_HEIGHT = 64
SHEET_COLUMN_WIDTH = 24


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
    output = BytesIO()
    with Workbook(output) as workbook:
        sheet = workbook.add_worksheet(title)
        sheet.set_column(0, len(rows[0]) - 1, SHEET_COLUMN_WIDTH)
        for row_index, row in enumerate(rows):
            sheet.write_row(row_index, 0, row)
    return output.getvalue()
