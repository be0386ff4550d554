from urllib.parse import quote
from uuid import UUID

from flask import Blueprint, request
from werkzeug.utils import secure_filename
from werkzeug.wsgi import FileWrapper

from flareline.api.error_handlers import handle_storage_failure
from flareline.api.operations import define_operation
from flareline.auth.guards import get_current_user, require_role
from flareline.auth.rate_limits import limit_uploads
from flareline.files import service
from flareline.files.schemas import AttachmentResponse, DownloadFileQuery, UploadFileRequest
from flareline.users.models import Role

MULTIPART_OVERHEAD_BYTES = 64 * 1024
DOWNLOAD_CHUNK_BYTES = 64 * 1024

blueprint = Blueprint("files", __name__)
# Also covers the temporary file in which Werkzeug buffers a large request body.
blueprint.register_error_handler(OSError, handle_storage_failure)


@blueprint.before_request
def set_upload_size_limit() -> None:
    request.max_content_length = service.MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES


@blueprint.post("/files")
@require_role(*Role)
@limit_uploads
@define_operation("uploadFile", {201: AttachmentResponse}, errors=(415, 429))
def upload_file(form: UploadFileRequest) -> tuple[AttachmentResponse, int]:
    """Store one file, to be attached to a report or an update."""
    file_name = form.file_name or form.file.filename or ""
    attachment = service.upload_file(uploader=get_current_user(), file_name=file_name, stream=form.file.stream)
    return AttachmentResponse.model_validate(attachment), 201


@blueprint.get("/files/<uuid:path>")
@require_role(*Role)
@define_operation("downloadFile", {200: None}, errors=(404,))
def download_file(path: UUID, query: DownloadFileQuery) -> tuple[FileWrapper, dict[str, str]]:
    """Get the bytes of a file, or of an image's thumbnail."""
    attachment = service.get_attachment(path=str(path), reader=get_current_user())
    headers = {
        "Content-Type": attachment.mime_type,
        "Content-Disposition": _build_content_disposition(attachment.file_name),
    }
    if query.size == "thumbnail":
        stream = service.open_thumbnail(attachment=attachment)
    else:
        stream = service.open_content(attachment=attachment)
        headers["Content-Length"] = str(attachment.size_bytes)
    # SpecTree streams an iterator, whereas it would read the Response of send_file() into memory.
    return FileWrapper(stream, DOWNLOAD_CHUNK_BYTES), headers


def _build_content_disposition(file_name: str) -> str:
    ascii_name = secure_filename(file_name) or "attachment"
    return f"attachment; filename=\"{ascii_name}\"; filename*=UTF-8''{quote(file_name, safe='')}"
