from typing import Annotated, Literal

from pydantic import AfterValidator, Field, InstanceOf, WithJsonSchema
from werkzeug.datastructures import FileStorage

from flareline.api.schemas import ResponseSchema, Schema, TrimmedOrNone, Untrimmed
from flareline.report_records.attachments import MAX_ATTACHMENT_COUNT, AttachmentKind

MAX_FILE_NAME_LENGTH = 255


def validate_unique_paths(paths: list[str]) -> list[str]:
    if len(set(paths)) != len(paths):
        raise ValueError("each path may appear only once")
    return paths


AttachmentPath = Annotated[str, Field(min_length=1, max_length=100), Untrimmed]
AttachmentPaths = Annotated[
    list[AttachmentPath], Field(max_length=MAX_ATTACHMENT_COUNT), AfterValidator(validate_unique_paths)
]


class UploadFileRequest(Schema):
    """fileName defaults to the name in the file part's header."""

    file: Annotated[InstanceOf[FileStorage], WithJsonSchema({"type": "string", "format": "binary"})]
    file_name: Annotated[str | None, Field(max_length=MAX_FILE_NAME_LENGTH), TrimmedOrNone] = None


class DownloadFileQuery(Schema):
    size: Literal["thumbnail"] | None = None


class AttachmentResponse(ResponseSchema):
    path: str
    file_name: str
    mime_type: str
    size_bytes: int
    kind: AttachmentKind
