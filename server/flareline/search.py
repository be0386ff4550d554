"""Case-insensitive text comparison in any script, independent of the database's locale."""

import re

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, cast, func

UNICODE_COLLATION = "und-x-icu"


def build_search_text(text: SQLColumnExpression[str] | str) -> ColumnElement[str]:
    """Normalize text and fold its case."""
    # upper() unifies the German sharp s and the Greek final sigma, which lower() does not.
    upper_case_text = func.upper(func.normalize(cast(text, Text)).collate(UNICODE_COLLATION))
    return func.replace(upper_case_text, "\N{LATIN CAPITAL LETTER I WITH DOT ABOVE}", "I", type_=Text)


def match_substring(search_text: SQLColumnExpression[str], term: str) -> ColumnElement[bool]:
    """Match term literally in search_text, which must be a result of build_search_text."""
    escaped_term = re.sub(r"[\\%_]", r"\\\g<0>", term)
    return search_text.like(build_search_text(f"%{escaped_term}%"))


def match_ngrams(search_text: SQLColumnExpression[str], term: str) -> ColumnElement[bool]:
    """Match a superset of match_substring, through an index on build_ngram_vector(search_text).

    The migration index_search_ngrams defines both SQL functions.
    """
    return func.build_ngram_vector(search_text).bool_op("@@")(func.build_ngram_query(build_search_text(term)))
