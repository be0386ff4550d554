"""Keyset pagination. A cursor is the sort key of a page's last item, as base64url-encoded JSON."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated, Generic, TypeVar
from uuid import UUID

from pydantic import Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Select, select, tuple_

from flareline.api.schemas import ResponseSchema, Schema, Timestamp, TrimmedOrNone
from flareline.database import Record, db
from flareline.errors import InvalidFieldsError

ItemT = TypeVar("ItemT")
SortKeyT = TypeVar("SortKeyT")
RecordT = TypeVar("RecordT", bound=Record)

RECORD_SORT_KEY: TypeAdapter[tuple[datetime, UUID]] = TypeAdapter(tuple[Timestamp, UUID])


class SortOrder(StrEnum):
    NEWEST = auto()
    OLDEST = auto()


class CursorQuery(Schema):
    cursor: Annotated[str | None, Field(max_length=2000), TrimmedOrNone] = None
    limit: Annotated[int, Field(ge=1, le=100)] = 20


class SearchQuery(Schema):
    q: Annotated[str | None, Field(max_length=100), TrimmedOrNone] = None


class PageQuery(SearchQuery, CursorQuery):
    pass


class PageResponse(ResponseSchema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class Page(Generic[ItemT]):
    items: Sequence[ItemT]
    next_cursor: str | None


def encode_cursor(sort_key: object) -> str:
    return urlsafe_b64encode(to_json(sort_key)).decode()


def decode_cursor(cursor: str, sort_key_type: TypeAdapter[SortKeyT]) -> SortKeyT:
    try:
        return sort_key_type.validate_json(urlsafe_b64decode(cursor))
    except ValueError:
        raise InvalidFieldsError({"cursor": "cursor is not a nextCursor of this list"}) from None


def build_page(rows: Sequence[ItemT], *, limit: int, get_sort_key: Callable[[ItemT], object]) -> Page[ItemT]:
    """Build a page from up to limit + 1 rows. The extra row shows that a next page exists."""
    items = rows[:limit]
    next_cursor = encode_cursor(get_sort_key(items[-1])) if len(rows) > limit else None
    return Page(items=items, next_cursor=next_cursor)


def select_records(model: type[RecordT], *, order: SortOrder, cursor: str | None = None) -> Select[RecordT]:
    """Select the records that follow cursor in order."""
    columns = (model.created_at, model.id)
    is_ascending = order == SortOrder.OLDEST
    statement = select(model).order_by(*(column.asc() if is_ascending else column.desc() for column in columns))
    if cursor:
        sort_key, previous_key = tuple_(*columns), decode_cursor(cursor, RECORD_SORT_KEY)
        statement = statement.where(sort_key > previous_key if is_ascending else sort_key < previous_key)
    return statement


def fetch_page(statement: Select[RecordT], *, limit: int) -> Page[RecordT]:
    """Fetch the first page of a statement from select_records."""
    rows = db.session.scalars(statement.limit(limit + 1)).all()
    return build_page(rows, limit=limit, get_sort_key=lambda row: (row.created_at, row.id))


def paginate_records(
    model: type[RecordT], *, conditions: Sequence[ColumnElement[bool]], query: CursorQuery
) -> Page[RecordT]:
    statement = select_records(model, order=SortOrder.NEWEST, cursor=query.cursor).where(*conditions)
    return fetch_page(statement, limit=query.limit)
