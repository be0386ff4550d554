"""Searches reports by a scan or by the n-gram index.

A short scan fills the page of a frequent term. The index suits only an infrequent one, because every match is read
and sorted. PostgreSQL cannot estimate a term's frequency well enough to choose, so the scan goes first.
"""

from datetime import timedelta

from sqlalchemy import Select, text

from flareline.api.pagination import Page, SortOrder, fetch_page
from flareline.database import db
from flareline.report_records.models import Report
from flareline.search import match_ngrams, match_substring

# The scan covers SCAN_ROW_COUNT candidates and SCAN_PERIOD beyond them. The count gives it enough rows under a narrow
# filter. The period makes it grow with the table, as the number of matches that the index would return does.
SCAN_ROW_COUNT = 1000
SCAN_PERIOD = timedelta(days=30)


def search_reports(candidates: Select[Report], *, term: str, order: SortOrder, limit: int) -> Page[Report]:
    """Return the first page of the candidates that contain term. candidates must be sorted by order."""
    matches = candidates.where(match_substring(Report.search_text, term))
    period_start = db.session.scalar(candidates.with_only_columns(Report.created_at).offset(SCAN_ROW_COUNT).limit(1))
    if period_start is None:
        return fetch_page(matches, limit=limit)

    if order == SortOrder.OLDEST:
        is_scanned = Report.created_at < period_start + SCAN_PERIOD
    else:
        is_scanned = Report.created_at > period_start - SCAN_PERIOD
    scanned_page = fetch_page(matches.where(is_scanned), limit=limit)
    if scanned_page.next_cursor:
        return scanned_page

    # A bitmap that exceeds work_mem keeps only block numbers, and PostgreSQL then computes each row's n-grams again.
    db.session.execute(text("SET LOCAL work_mem = '64MB'"))
    return fetch_page(matches.where(match_ngrams(Report.search_text, term)), limit=limit)
