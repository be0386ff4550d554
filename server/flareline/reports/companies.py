"""Lists the distinct company names stored on reports."""

from dataclasses import dataclass
from typing import Annotated

from pydantic import TypeAdapter
from sqlalchemy import Select, SQLColumnExpression, select, true

from flareline.api.pagination import Page, PageQuery, build_page, decode_cursor
from flareline.api.schemas import Untrimmed
from flareline.database import db
from flareline.report_records.models import Report
from flareline.search import build_search_text, match_substring

COMPANY_SORT_KEY: TypeAdapter[str] = TypeAdapter(Annotated[str, Untrimmed])


@dataclass(frozen=True)
class Company:
    key: str
    name: str


def list_companies(*, query: PageQuery) -> Page[Company]:
    previous_key = decode_cursor(query.cursor, COMPANY_SORT_KEY) if query.cursor else ""

    # A loose index scan reads one index entry per company, whereas SELECT DISTINCT reads one per report.
    companies = _select_next_company(previous_key).cte("companies", recursive=True)
    next_company = _select_next_company(companies.c.company_key).correlate(companies).lateral()
    companies = companies.union_all(select(next_company).select_from(companies.join(next_company, true())))

    statement = select(companies).order_by(companies.c.company_key).limit(query.limit + 1)
    if query.q:
        statement = statement.where(match_substring(build_search_text(companies.c.company_name), query.q))
    rows = [Company(key=row.company_key, name=row.company_name) for row in db.session.execute(statement)]
    return build_page(rows, limit=query.limit, get_sort_key=lambda company: company.key)


def _select_next_company(previous_key: SQLColumnExpression[str] | str) -> Select[str, str]:
    return (
        select(Report.company_key, Report.company_name)
        .where(Report.company_key > previous_key)
        .order_by(Report.company_key)
        .limit(1)
    )
