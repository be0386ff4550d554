from flask import Flask, Response, current_app, request
from flask_cors import CORS


def register_cors(app: Flask, origins: list[str]) -> None:
    if origins:
        CORS(app, origins=origins, expose_headers=["Content-Disposition", "Date", "Retry-After"])
        app.before_request(_answer_preflight)


def _answer_preflight() -> Response | None:
    """Answer for an unknown path too. A browser reports a preflight's 404 as a network error."""
    if request.method == "OPTIONS" and request.access_control_request_method:
        return current_app.make_default_options_response()
    return None
