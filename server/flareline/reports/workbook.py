"""Writes reports as an XLSX workbook."""

import re
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from io import BytesIO
from zoneinfo import ZoneInfo

from openpyxl import Workbook
from openpyxl.cell import Cell, WriteOnlyCell
from openpyxl.styles import Font, PatternFill
from openpyxl.utils import get_column_letter
from openpyxl.worksheet.worksheet import Worksheet

from flareline.reports.labels import INJURY_LABELS, PRODUCTION_LABELS, REPORT_TYPE_LABELS, STATUS_LABELS
from flareline.reports.models import Report

# XLSX writes a character that XML forbids as _xHHHH_, so an underscore that starts such a sequence is escaped too.
ESCAPED_CHARACTER = re.compile(r"[\x00-\x08\x0b-\x1f\ufffe\uffff]|_(?=x[0-9A-Fa-f]{4}_)")

CellValue = str | int | date | None


@dataclass(frozen=True)
class Column:
    title: str
    width: int
    get_value: Callable[[Report], CellValue]


COLUMNS = (
    Column("Reference", 14, lambda report: report.reference),
    Column("Type", 21, lambda report: REPORT_TYPE_LABELS[report.type]),
    Column("Status", 13, lambda report: STATUS_LABELS[report.status]),
    Column("Company", 30, lambda report: report.company_name),
    Column("Reported by", 22, lambda report: report.supplier_name),
    Column("Location", 28, lambda report: report.location),
    Column("Description", 70, lambda report: report.description),
    Column("Occurred ({time_zone})", 30, lambda report: report.occurred_at),
    Column("Filed ({time_zone})", 30, lambda report: report.created_at),
    Column("Acknowledged ({time_zone})", 36, lambda report: report.acknowledged_at),
    Column("Closed ({time_zone})", 30, lambda report: report.closed_at),
    Column("Assigned to", 22, lambda report: report.assignee_name),
    Column("Anyone hurt", 15, lambda report: INJURY_LABELS[report.has_injuries]),
    Column("Production", 14, lambda report: PRODUCTION_LABELS[report.production_status]),
    Column("Expected recovery", 21, lambda report: report.expected_recovery_date),
    Column("Days of stock", 16, lambda report: report.stock_cover_days),
    Column("Affected parts", 40, lambda report: report.affected_parts),
)


def build_workbook(reports: Sequence[Report], time_zone: ZoneInfo) -> bytes:
    workbook = Workbook(write_only=True)
    sheet = workbook.create_sheet("Incidents")
    sheet.freeze_panes = "B2"
    sheet.auto_filter.ref = f"A1:{get_column_letter(len(COLUMNS))}{len(reports) + 1}"
    for index, column in enumerate(COLUMNS, start=1):
        sheet.column_dimensions[get_column_letter(index)].width = column.width

    sheet.append([_build_header_cell(sheet, column.title.format(time_zone=time_zone)) for column in COLUMNS])
    for report in reports:
        sheet.append([_build_cell(sheet, column.get_value(report), time_zone) for column in COLUMNS])
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def _build_header_cell(sheet: Worksheet, title: str) -> Cell:
    cell = WriteOnlyCell(sheet, title)
    cell.font = Font(name="Calibri", size=11, bold=True)
    cell.fill = PatternFill("solid", fgColor="E5E7EB")
    return cell


def _build_cell(sheet: Worksheet, value: CellValue, time_zone: ZoneInfo) -> Cell:
    cell = WriteOnlyCell(sheet)
    if isinstance(value, str):
        cell.value = ESCAPED_CHARACTER.sub(lambda match: f"_x{ord(match[0]):04X}_", value)
        # openpyxl infers a formula from a leading "=", and an error from text such as "#N/A".
        cell.data_type = "s"
    elif isinstance(value, datetime):
        cell.number_format = "yyyy-mm-dd hh:mm"
        cell.value = value.astimezone(time_zone).replace(tzinfo=None)
    else:
        cell.value = value
    return cell
