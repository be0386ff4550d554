from flask import Response


def add_security_headers(response: Response) -> Response:
    # A phone's HTTP cache is shared by every user who signs in on it.
    response.headers["Cache-Control"] = "no-store"
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
