"""Case-insensitive text comparison in any script, independent of the database's locale."""

import re

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, cast, func

UNICODE_COLLATION = "und-x-icu"


def fold_case(text: SQLColumnExpression[str] | str) -> ColumnElement[str]:
    # upper() unifies the German sharp s and the Greek final sigma, which lower() does not.
    upper_case_text = func.upper(func.normalize(cast(text, Text)).collate(UNICODE_COLLATION))
    return func.replace(upper_case_text, "\N{LATIN CAPITAL LETTER I WITH DOT ABOVE}", "I", type_=Text)


def match_substring(folded_text: SQLColumnExpression[str], term: str) -> ColumnElement[bool]:
    """Match term literally in folded_text, which must be a result of fold_case."""
    escaped_term = re.sub(r"[\\%_]", r"\\\g<0>", term)
    return folded_text.like(fold_case(f"%{escaped_term}%"))
