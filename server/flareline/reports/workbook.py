"""Writes reports as an XLSX workbook."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from io import BytesIO
from zoneinfo import ZoneInfo

from xlsxwriter import Workbook

from flareline.report_records.labels import INJURY_LABELS, PRODUCTION_LABELS, REPORT_TYPE_LABELS, STATUS_LABELS
from flareline.report_records.models import Report

WORKBOOK_OPTIONS = {"constant_memory": True, "remove_timezone": True, "default_date_format": "yyyy-mm-dd"}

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
    output = BytesIO()
    with Workbook(output, WORKBOOK_OPTIONS) as workbook:
        header_format = workbook.add_format({"bold": True, "bg_color": "#E5E7EB"})
        time_format = workbook.add_format({"num_format": "yyyy-mm-dd hh:mm"})
        sheet = workbook.add_worksheet("Incidents")
        sheet.freeze_panes(1, 1)
        sheet.autofilter(0, 0, len(reports), len(COLUMNS) - 1)
        for column_index, column in enumerate(COLUMNS):
            sheet.set_column(column_index, column_index, column.width)
            sheet.write_string(0, column_index, column.title.format(time_zone=time_zone), header_format)

        for row_index, report in enumerate(reports, start=1):
            for column_index, column in enumerate(COLUMNS):
                value = column.get_value(report)
                if isinstance(value, str):
                    # write() would turn text that a user typed into a formula or a link.
                    sheet.write_string(row_index, column_index, value)
                elif isinstance(value, datetime):
                    sheet.write_datetime(row_index, column_index, value.astimezone(time_zone), time_format)
                else:
                    sheet.write(row_index, column_index, value)
    return output.getvalue()
