"""Case-insensitive text comparison in any script, independent of the database's locale."""

import re

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, cast, func

UNICODE_COLLATION = "und-x-icu"
THAI_MARKS = "\u0e47\u0e48\u0e49\u0e4a\u0e4b\u0e4c\u0e4e"
THAI_MARK_SUBSTITUTES = "abcdefg"


def fold_case(text: SQLColumnExpression[str] | str) -> ColumnElement[str]:
    # upper() unifies the German sharp s and the Greek final sigma, which lower() does not.
    upper_case_text = func.upper(func.normalize(cast(text, Text)).collate(UNICODE_COLLATION))
    return func.replace(upper_case_text, "\N{LATIN CAPITAL LETTER I WITH DOT ABOVE}", "I", type_=Text)


def build_search_text(text: SQLColumnExpression[str] | str) -> ColumnElement[str]:
    # pg_trgm splits a word at a Thai tone mark, which leaves few trigrams to look up. Folded text has no lowercase
    # letters, so substituting those for the marks changes no match.
    return func.translate(fold_case(text), THAI_MARKS, THAI_MARK_SUBSTITUTES, type_=Text)


def match_substring(search_text: SQLColumnExpression[str], term: str) -> ColumnElement[bool]:
    """Match term literally in search_text, which must be a result of build_search_text."""
    escaped_term = re.sub(r"[\\%_]", r"\\\g<0>", term)
    return search_text.like(build_search_text(f"%{escaped_term}%"))
