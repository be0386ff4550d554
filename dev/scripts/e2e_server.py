"""Serves the static export of the dev entry to the end-to-end tests, and changes their database on request."""

import os
from http import HTTPStatus
from uuid import UUID

from flask import Flask, Response
from sqlalchemy import delete, text
from werkzeug.exceptions import NotFound

from dev.database.sample_data import create_test_admin
from flareline import create_app
from flareline.auth.rate_limits import limiter
from flareline.database import db
from flareline.notifications.models import LastEscalation
from flareline.report_records.models import Report
from flareline.settings import get_settings
from tests.cleanup import delete_all_rows

app = Flask(__name__, static_folder=os.environ["EXPORT_DIRECTORY"], static_url_path="")
flareline_app = create_app()


@app.errorhandler(NotFound)
def send_index(_error: NotFound) -> Response:
    """A path that names no file is a route of the single-page app."""
    return app.send_static_file("index.html")


@app.post("/reset-database")
def reset_database() -> Response:
    """Leave only the test administrator, and clear the rate limits.

    As a command, this would add Python's start-up time to every test.
    """
    with flareline_app.app_context():
        delete_all_rows(db.session.connection())
        db.session.execute(text("ALTER SEQUENCE reports_number_seq RESTART"))
        create_test_admin()
        limiter.reset()
    return Response(status=HTTPStatus.NO_CONTENT)


@app.post("/make-report-overdue/<uuid:report_id>")
def make_report_overdue(report_id: UUID) -> Response:
    """Backdate a report by the escalation delay, and reset the schedule so that a reminder is due at once."""
    with flareline_app.app_context():
        report = db.session.get_one(Report, report_id)
        delay = get_settings().escalation_delay
        report.occurred_at -= delay
        report.created_at -= delay
        report.updates[0].created_at -= delay
        db.session.execute(delete(LastEscalation))
        db.session.commit()
    return Response(status=HTTPStatus.NO_CONTENT)
