"""Builds the sample attachments."""

from functools import cache
from io import BytesIO
from pathlib import Path

from PIL.Image import Image

from dev.database import scenes
from dev.database.documents import build_pdf, build_xlsx
from dev.database.schemas import read_documents

SCENES_BY_FILE_NAME = {
    "Roof fire.jpg": scenes.draw_roof_fire,
    "Smoke over the plant.jpg": scenes.draw_smoking_plant,
    "Flooded yard.jpg": scenes.draw_flooded_yard,
    "Flooded warehouse.jpg": scenes.draw_flooded_warehouse,
    "Closed aisle.jpg": scenes.draw_closed_aisle,
    "Stopped line.jpg": scenes.draw_stopped_line,
}


@cache
def build_sample_files() -> dict[str, bytes]:
    """Return the content of each sample attachment by file name."""
    contents = {file_name: _encode_jpeg(draw_scene()) for file_name, draw_scene in SCENES_BY_FILE_NAME.items()}
    for file_name, rows in read_documents().items():
        build_document = build_pdf if file_name.endswith(".pdf") else build_xlsx
        contents[file_name] = build_document(Path(file_name).stem, rows)
    return contents


def _encode_jpeg(image: Image) -> bytes:
    output = BytesIO()
    # ImageDraw does not antialias, so a scene is drawn at twice its final size.
    image.reduce(2).save(output, "JPEG", quality=88)
    return output.getvalue()
