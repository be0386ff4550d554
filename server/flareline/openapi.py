"""Rewrites openapi.json from the routes: python -m flareline.openapi"""

import json
from datetime import timedelta
from pathlib import Path

from flask import Flask

from flareline.api.operations import api_specification
from flareline.blueprints import register_blueprints
from flareline.files.images import MAX_IMAGE_SIZE
from flareline.files.service import MAX_FILE_BYTES
from flareline.reports.export import MAX_EXPORT_ROWS
from flareline.reports.service import FUTURE_TOLERANCE

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"
# The limits that the app also applies and that no field's schema can express.
LIMITS = {
    "attachmentMaxBytes": MAX_FILE_BYTES,
    "exportMaxRows": MAX_EXPORT_ROWS,
    "imageMaxEdge": max(MAX_IMAGE_SIZE),
    "occurredAtMaxFutureMinutes": FUTURE_TOLERANCE // timedelta(minutes=1),
}


def render_document() -> str:
    app = Flask(__name__, static_folder=None)
    register_blueprints(app)
    with app.app_context():
        document = api_specification.spec
    # SpecTree describes JSON responses only.
    for path in ("/files/{path}", "/reports/export"):
        download_response = document["paths"][path]["get"]["responses"]["200"]
        download_response["content"] = {"*/*": {"schema": {"type": "string", "format": "binary"}}}
    return json.dumps(document | {"x-limits": LIMITS}, indent=2) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_document(), encoding="utf-8", newline="\n")
