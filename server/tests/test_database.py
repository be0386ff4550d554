import pytest
from flask_migrate import downgrade, upgrade
from sqlalchemy import inspect
from sqlalchemy.exc import IntegrityError

from flareline.database import db
from tests.factories import ReportFactory, UserFactory


@pytest.mark.parametrize(
    ("factory", "fields", "constraint_name"),
    [
        (UserFactory, {"status": "active", "role": None}, "ck_users_role_matches_status"),
        (ReportFactory, {"status": "closed", "closed_at": None}, "ck_reports_closed_at_matches_status"),
        (ReportFactory, {"description": "Flames"}, "ck_reports_description_length"),
    ],
)
def test_constraint_refuses_an_inconsistent_row(factory, fields, constraint_name):
    with pytest.raises(IntegrityError, match=constraint_name):
        factory(**fields)


def test_migrations_are_reversible(app):
    with app.app_context():
        downgrade(revision="base")
        table_names = inspect(db.engine).get_table_names()
        upgrade()

    assert table_names == ["alembic_version"]
