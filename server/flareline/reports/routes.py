from uuid import UUID

from flask import Blueprint, Response

from flareline.api.operations import define_operation
from flareline.api.pagination import PageQuery
from flareline.auth.guards import get_current_user, require_role
from flareline.files.spreadsheets import XLSX_MIME_TYPE
from flareline.report_records.models import Report
from flareline.reports import companies, export, service
from flareline.reports.schemas import (
    AcknowledgeReportRequest,
    CompanyPage,
    CreateReplyRequest,
    CreateReportRequest,
    CreateUpdateRequest,
    ReportDetail,
    ReportExportQuery,
    ReportListQuery,
    ReportPage,
    ReportResponse,
    UpdateResponse,
)
from flareline.reports.transitions import get_allowed_statuses
from flareline.users.models import STAFF_ROLES, Role

blueprint = Blueprint("reports", __name__)


@blueprint.get("/reports")
@require_role(*Role)
@define_operation("listReports", {200: ReportPage})
def list_reports(query: ReportListQuery) -> ReportPage:
    """List the reports that the caller may read, by default newest first."""
    return ReportPage.model_validate(service.list_reports(reader=get_current_user(), query=query))


@blueprint.get("/reports/export")
@require_role(*STAFF_ROLES)
@define_operation("exportReports", {200: None})
def export_reports(query: ReportExportQuery) -> Response:
    """Download the reports that match the filters as an XLSX workbook."""
    content = export.export_reports(reader=get_current_user(), query=query)
    return Response(
        content, mimetype=XLSX_MIME_TYPE, headers={"Content-Disposition": "attachment; filename=incidents.xlsx"}
    )


@blueprint.post("/reports")
@require_role(Role.SUPPLIER)
@define_operation("createReport", {200: ReportResponse, 201: ReportResponse}, errors=(404, 409))
def create_report(json: CreateReportRequest) -> tuple[ReportResponse, int]:
    """File a report. A repeated request returns the stored report with status 200."""
    report, is_created = service.create_report(supplier=get_current_user(), content=json)
    return _serialize_report(report), 201 if is_created else 200


@blueprint.get("/reports/<uuid:report_id>")
@require_role(*Role)
@define_operation("getReport", {200: ReportResponse}, errors=(404,))
def get_report(report_id: UUID) -> ReportResponse:
    """Get a report with its timeline."""
    return _serialize_report(service.get_report(report_id=report_id, reader=get_current_user()))


@blueprint.post("/reports/<uuid:report_id>/updates")
@require_role(*STAFF_ROLES)
@define_operation("createUpdate", {200: UpdateResponse, 201: UpdateResponse}, errors=(404, 409))
def create_update(report_id: UUID, json: CreateUpdateRequest) -> tuple[UpdateResponse, int]:
    """Append an update to a report. A repeated request returns the stored update with status 200."""
    update, is_created = service.create_update(report_id=report_id, author=get_current_user(), content=json)
    return UpdateResponse.model_validate(update), 201 if is_created else 200


@blueprint.post("/reports/<uuid:report_id>/replies")
@require_role(Role.SUPPLIER)
@define_operation("createReply", {200: UpdateResponse, 201: UpdateResponse}, errors=(404, 409))
def create_reply(report_id: UUID, json: CreateReplyRequest) -> tuple[UpdateResponse, int]:
    """Append the supplier's reply to a report. A repeated request returns the stored reply with status 200."""
    reply, is_created = service.create_reply(report_id=report_id, supplier=get_current_user(), content=json)
    return UpdateResponse.model_validate(reply), 201 if is_created else 200


@blueprint.post("/reports/<uuid:report_id>/acknowledge")
@require_role(*STAFF_ROLES)
@define_operation("acknowledgeReport", {200: ReportResponse}, errors=(404, 409))
def acknowledge_report(report_id: UUID, json: AcknowledgeReportRequest) -> ReportResponse:
    """Make the caller the report's assignee, by acknowledging it or taking it over."""
    report = service.acknowledge_report(
        report_id=report_id, assignee=get_current_user(), expected_assignee_id=json.expected_assignee_id
    )
    return _serialize_report(report)


@blueprint.get("/companies")
@require_role(*STAFF_ROLES)
@define_operation("listCompanies", {200: CompanyPage})
def list_companies(query: PageQuery) -> CompanyPage:
    """List the company names stored on reports, alphabetically."""
    return CompanyPage.model_validate(companies.list_companies(query=query))


def _serialize_report(report: Report) -> ReportResponse:
    allowed_statuses = get_allowed_statuses(report.status, get_current_user().role)
    return ReportResponse(**dict(ReportDetail.model_validate(report)), allowed_statuses=allowed_statuses)
