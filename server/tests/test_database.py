import pytest
from flask_migrate import downgrade, upgrade
from sqlalchemy import inspect
from sqlalchemy.exc import IntegrityError

from flareline.database import db
from tests.api_calls import file_report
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


def test_migration_derives_kinds_and_assignee_from_existing_updates(app, supplier_client, monitor_client, admin_client):
    path = f"/reports/{file_report(supplier_client)['id']}"
    for client in (monitor_client, admin_client):
        client.post(f"{path}/updates", json={"note": "Called the site"})
    expected_report = supplier_client.get(path).json

    with app.app_context():
        downgrade(revision="3d91c6a0be52")
        upgrade()

    assert supplier_client.get(path).json == expected_report
