import os
from pkgutil import resolve_name
from uuid import uuid4

import pytest
from flask_migrate import upgrade
from sqlalchemy import NullPool, create_engine, make_url, text, update

from flareline import create_app
from flareline.auth.rate_limits import limiter
from flareline.auth.tokens import create_token_pair
from flareline.database import db
from flareline.users.models import Role, User
from tests.applications import build_settings, create_client
from tests.cleanup import delete_all_rows
from tests.database import factory_session
from tests.factories import ReportFactory, UserFactory, UserSessionFactory, generate_fast_hash
from tests.processes import find_free_port, run_redis

DEFAULT_DATABASE_URL = "postgresql://localhost/flareline_dev"


@pytest.fixture(scope="session")
def database_url():
    """An empty database for this run, on the server that DATABASE_URL names."""
    server_url = make_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)).set(drivername="postgresql+psycopg2")
    database_name = f"flareline_test_{uuid4().hex}"
    engine = create_engine(server_url.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool)
    with engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {database_name} ENCODING 'UTF8' TEMPLATE template0"))
        # The database is disposable, so a commit need not wait for the disk.
        connection.execute(text(f"ALTER DATABASE {database_name} SET synchronous_commit = off"))
        yield server_url.set(database=database_name).render_as_string(hide_password=False)
        connection.execute(text(f"DROP DATABASE {database_name} WITH (FORCE)"))


@pytest.fixture(scope="session")
def redis_url():
    port = find_free_port()
    with run_redis(port):
        yield f"redis://127.0.0.1:{port}"


@pytest.fixture(scope="session")
def environment(database_url, redis_url, tmp_path_factory):
    return {
        "DATABASE_URL": database_url,
        "REDIS_URL": redis_url,
        "SECRET_KEY": uuid4().hex,
        "UPLOAD_DIRECTORY": str(tmp_path_factory.mktemp("uploads")),
        "CORS_ORIGINS": "https://app.example.com",
    }


@pytest.fixture(scope="session")
def settings(environment):
    return build_settings(environment)


@pytest.fixture(scope="session")
def app(settings):
    app = create_app(settings)
    with app.app_context():
        upgrade()
        factory_session.configure(bind=db.engine)
    return app


@pytest.fixture(autouse=True)
def delete_rows(app):
    yield
    factory_session.rollback()
    delete_all_rows(factory_session.connection())
    factory_session.commit()
    factory_session.remove()


@pytest.fixture(autouse=True)
def reset_rate_limits(app):
    limiter.reset()


@pytest.fixture(autouse=True)
def use_fast_password_hash(monkeypatch):
    monkeypatch.setattr("flareline.auth.passwords.generate_password_hash", generate_fast_hash)


@pytest.fixture
def change_user_before(monkeypatch):
    """Simulate a concurrent request, which commits its change just before the server calls function_path."""

    def change_user_before(function_path, user, **changes):
        function = resolve_name(function_path)

        def call_after_change(*args):
            factory_session.execute(update(User).where(User.id == user.id).values(changes))
            factory_session.commit()
            return function(*args)

        monkeypatch.setattr(function_path, call_after_change)

    return change_user_before


@pytest.fixture
def issue_tokens(app):
    def issue_tokens(user, **session_fields):
        with app.app_context():
            return create_token_pair(UserSessionFactory(user=user, **session_fields))

    return issue_tokens


@pytest.fixture
def sign_in(app, issue_tokens):
    return lambda user: create_client(app, issue_tokens(user).access_token)


@pytest.fixture
def supplier():
    return UserFactory()


@pytest.fixture
def monitor():
    return UserFactory(role=Role.MONITOR)


@pytest.fixture
def admin():
    return UserFactory(role=Role.ADMIN)


@pytest.fixture
def report(supplier):
    return ReportFactory(supplier=supplier)


@pytest.fixture
def anonymous_client(app):
    return app.test_client()


@pytest.fixture
def supplier_client(sign_in, supplier):
    return sign_in(supplier)


@pytest.fixture
def other_supplier_client(sign_in):
    return sign_in(UserFactory())


@pytest.fixture
def monitor_client(sign_in, monitor):
    return sign_in(monitor)


@pytest.fixture
def admin_client(sign_in, admin):
    return sign_in(admin)
