"""Index search n-grams"""

import sqlalchemy as sa
from alembic import op

revision = "e7b3049d5c18"
down_revision = "c51f08e2d7a4"

NGRAM_LENGTH = 5
SEARCH_TEXT_SQL = (
    "replace(upper(normalize(CAST('INC-' || number::text || chr(10) || location || chr(10) || description AS TEXT)) "
    "COLLATE \"und-x-icu\"), 'İ', 'I')"
)
# pg_trgm splits a word at a Thai tone mark, so its text has letters in their place.
TRIGRAM_SEARCH_TEXT_SQL = f"translate({SEARCH_TEXT_SQL}, '\u0e47\u0e48\u0e49\u0e4a\u0e4b\u0e4c\u0e4e', 'abcdefg')"

# One n-gram starts at each character, so the last ones are shorter. Any shorter substring is the prefix of an n-gram.
CREATE_VECTOR_FUNCTION = f"""
    CREATE FUNCTION build_ngram_vector(search_text text) RETURNS tsvector IMMUTABLE STRICT PARALLEL SAFE
    RETURN array_to_tsvector(
        ARRAY(SELECT substr(search_text, generate_series(1, length(search_text)), {NGRAM_LENGTH}))
    )
"""
# Requires each n-gram of a long term, or a short term as a prefix. The cast from tsvector quotes and escapes an n-gram.
CREATE_QUERY_FUNCTION = f"""
    CREATE FUNCTION build_ngram_query(term text) RETURNS tsquery IMMUTABLE STRICT PARALLEL SAFE
    RETURN CASE
        WHEN length(term) < {NGRAM_LENGTH} THEN array_to_tsvector(ARRAY[term])::text || ':*'
        ELSE (
            SELECT string_agg(array_to_tsvector(ARRAY[substr(term, start, {NGRAM_LENGTH})])::text, ' & ')
            FROM generate_series(1, length(term) - {NGRAM_LENGTH} + 1) AS start
        )
    END::tsquery
"""


def upgrade() -> None:
    op.drop_index(op.f("ix_reports_search_text"), table_name="reports")
    _replace_search_text(SEARCH_TEXT_SQL)
    op.execute(CREATE_VECTOR_FUNCTION)
    op.execute(CREATE_QUERY_FUNCTION)
    op.create_index(
        "ix_reports_search_ngrams", "reports", [sa.text("build_ngram_vector(search_text)")], postgresql_using="gin"
    )
    # The new column and the indexed expression have no statistics.
    op.execute("ANALYZE reports")


def downgrade() -> None:
    op.drop_index("ix_reports_search_ngrams", table_name="reports")
    op.execute("DROP FUNCTION build_ngram_vector, build_ngram_query")
    _replace_search_text(TRIGRAM_SEARCH_TEXT_SQL)
    op.execute("CREATE INDEX ix_reports_search_text ON reports USING gin (search_text gin_trgm_ops)")


def _replace_search_text(expression: str) -> None:
    """PostgreSQL 15 cannot alter the expression of a generated column."""
    op.drop_column("reports", "search_text")
    computed = sa.Computed(expression, persisted=True)
    op.add_column("reports", sa.Column("search_text", sa.Text(collation="und-x-icu"), computed, nullable=False))
