"""Serves the static export of the dev entry to the end-to-end tests, and resets their database on request."""

import os
from http import HTTPStatus

from flask import Flask, Response
from sqlalchemy import text
from werkzeug.exceptions import NotFound

from dev.database.sample_data import create_test_admin
from flareline import create_app
from flareline.database import db
from flareline.rate_limits import limiter

app = Flask(__name__, static_folder=os.environ["EXPORT_DIRECTORY"], static_url_path="")
flareline_app = create_app()


@app.errorhandler(NotFound)
def send_index(error: NotFound) -> Response:
    """A path that names no file is a route of the single-page app."""
    return app.send_static_file("index.html")


@app.post("/reset-database")
def reset_database() -> Response:
    """Leave only the test administrator, and clear the rate limits.

    As a command, this would add Python's start-up time to every test.
    """
    with flareline_app.app_context():
        # TRUNCATE also blocks readers, and can deadlock with the worker. A delivery locks the outbox first.
        table_names = ", ".join(table.name for table in db.metadata.sorted_tables)
        db.session.execute(text(f"LOCK TABLE notifications, {table_names} IN EXCLUSIVE MODE"))
        db.session.execute(text("ALTER TABLE audit_entries DISABLE TRIGGER append_only"))
        for table in reversed(db.metadata.sorted_tables):
            db.session.execute(table.delete())
        db.session.execute(text("ALTER TABLE audit_entries ENABLE TRIGGER append_only"))
        db.session.execute(text("ALTER SEQUENCE reports_number_seq RESTART"))
        create_test_admin()
        limiter.reset()
    return Response(status=HTTPStatus.NO_CONTENT)
