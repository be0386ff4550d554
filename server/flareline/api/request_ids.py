"""Gives each request an id, which appears in its response and in its log records."""

import logging
import re
from uuid import uuid4

from flask import Response, g, has_request_context, request

REQUEST_ID_HEADER = "X-Request-Id"
REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9-]{1,64}")
LOG_FORMAT = "[%(asctime)s] [%(process)d] [%(levelname)s] request_id=%(request_id)s %(name)s: %(message)s"


def get_request_id() -> str:
    """Return the reverse proxy's id for the current request, or generate one."""
    if "request_id" not in g:
        received_id = request.headers.get(REQUEST_ID_HEADER, "")
        g.request_id = received_id if REQUEST_ID_PATTERN.fullmatch(received_id) else uuid4().hex
    request_id: str = g.request_id
    return request_id


def add_request_id_header(response: Response) -> Response:
    response.headers[REQUEST_ID_HEADER] = get_request_id()
    return response


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.addFilter(_add_request_id_attribute)
    logging.basicConfig(format=LOG_FORMAT, datefmt="%Y-%m-%d %H:%M:%S %z", handlers=[handler])


def _add_request_id_attribute(record: logging.LogRecord) -> bool:
    record.request_id = get_request_id() if has_request_context() else "-"
    return True
