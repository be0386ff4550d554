"""The words that notifications and exports use for a report's values."""

from flareline.report_records.models import ProductionStatus, ReportStatus, ReportType

REPORT_TYPE_LABELS = {
    ReportType.FIRE: "Fire",
    ReportType.FLOOD: "Flood",
    ReportType.STOPPAGE: "Production stoppage",
    ReportType.SAFETY: "Safety incident",
    ReportType.OTHER: "Other emergency",
}
STATUS_LABELS = {ReportStatus.OPEN: "Open", ReportStatus.IN_PROGRESS: "In progress", ReportStatus.CLOSED: "Closed"}
INJURY_LABELS = {True: "Yes", False: "No", None: "Unknown"}
PRODUCTION_LABELS = {
    ProductionStatus.RUNNING: "Running",
    ProductionStatus.REDUCED: "Reduced",
    ProductionStatus.STOPPED: "Stopped",
    None: "Unknown",
}
