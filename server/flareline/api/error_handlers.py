"""Converts every exception into an ErrorResponse."""

from flask import Flask, Response, current_app, request
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException, MethodNotAllowed, RequestEntityTooLarge

from flareline.api.schemas import ErrorResponse
from flareline.errors import HTTP_STATUS_BY_CODE, ApiError, ErrorCode

CODE_BY_FRAMEWORK_STATUS: dict[int | None, ErrorCode] = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    500: ErrorCode.INTERNAL_ERROR,
}


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, handle_api_error)
    # Flask logs an unhandled exception and passes it to this handler as InternalServerError.
    app.register_error_handler(HTTPException, handle_http_exception)
    app.register_error_handler(RequestEntityTooLarge, handle_oversized_body)
    app.register_error_handler(OperationalError, handle_database_outage)
    app.register_error_handler(PoolTimeoutError, handle_database_outage)
    app.register_error_handler(ValidationError, handle_serialization_failure)


def handle_api_error(error: ApiError) -> Response:
    body = ErrorResponse.model_construct(code=error.code, message=error.message, field_errors=error.field_errors)
    status = HTTP_STATUS_BY_CODE[error.code]
    return Response(body.model_dump_json(exclude_none=True), status=status, mimetype="application/json")


def handle_http_exception(error: HTTPException) -> Response:
    code = CODE_BY_FRAMEWORK_STATUS.get(error.code, ErrorCode.VALIDATION_ERROR)
    response = handle_api_error(ApiError(code, error.name))
    if isinstance(error, MethodNotAllowed):
        response.allow.update(error.valid_methods or [])
    return response


def handle_oversized_body(_error: RequestEntityTooLarge) -> Response:
    code = ErrorCode.FILE_TOO_LARGE if request.mimetype == "multipart/form-data" else ErrorCode.REQUEST_TOO_LARGE
    return handle_api_error(ApiError(code, f"The request body is limited to {request.max_content_length} bytes"))


def handle_storage_failure(error: OSError) -> Response:
    current_app.logger.error("The file storage failed", exc_info=error)
    return handle_api_error(ApiError(ErrorCode.SERVICE_UNAVAILABLE, f"The file storage failed: {error.strerror}"))


def handle_database_outage(error: Exception) -> Response:
    current_app.logger.error("The database is unavailable", exc_info=error)
    return handle_api_error(ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable"))


def handle_serialization_failure(error: ValidationError) -> Response:
    # pydantic catches the exception of a lazily loaded attribute, and keeps only its name and message.
    causes = [item["ctx"]["error"] for item in error.errors() if item["type"] == "get_attribute_error"]
    if any(cause.startswith((OperationalError.__name__, PoolTimeoutError.__name__)) for cause in causes):
        return handle_database_outage(error)
    raise error
