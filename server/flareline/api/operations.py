"""Validates requests, serializes responses and describes both in the OpenAPI document."""

from collections.abc import Callable

from flask import Request
from flask.typing import ResponseReturnValue
from pydantic import ValidationError
from spectree import Response, SecurityScheme, SpecTree
from spectree.models import SecureType, SecuritySchemeData
from spectree.plugins.flask_plugin import FlaskPlugin
from werkzeug.exceptions import BadRequest, UnsupportedMediaType

from flareline.api.schemas import ErrorResponse, ResponseSchema
from flareline.errors import ApiError, ErrorCode, InvalidFieldsError

BEARER_SCHEME = SecurityScheme(name="bearerToken", data=SecuritySchemeData(type=SecureType.HTTP, scheme="bearer"))


class StrictFlaskPlugin(FlaskPlugin):
    """Raises ApiError for an invalid request. The base class treats an unreadable body as an empty one."""

    def request_validation(
        self, request: Request, query: object, json: object, form: object, headers: object, cookies: object
    ) -> None:
        """Each parameter after request is the schema of that part of the request, or None."""
        is_form_request = request.mimetype in self.FORM_MIMETYPE
        if form and not is_form_request:
            raise ApiError(ErrorCode.VALIDATION_ERROR, "Content-Type must be multipart/form-data")
        if json and (is_form_request or request.get_data()) and not _has_json_object(request):
            raise ApiError(ErrorCode.VALIDATION_ERROR, "The body must be a JSON object, sent as application/json")
        try:
            # SpecTree does not annotate this method.
            super().request_validation(request, query, json, form, headers, cookies)  # type: ignore[no-untyped-call]
        except ValidationError as error:
            field_errors = {".".join(map(str, item["loc"])): item["msg"] for item in error.errors()}
            raise InvalidFieldsError(field_errors) from None


def _has_json_object(request: Request) -> bool:
    try:
        return isinstance(request.get_json(), dict)
    except (BadRequest, UnsupportedMediaType, RecursionError):
        return False


api_specification = SpecTree(
    backend=StrictFlaskPlugin,
    title="Flareline API",
    version="1.0.0",
    naming_strategy=lambda model: model.__name__,
    nested_naming_strategy=lambda _parent_name, child_name: child_name,
    validation_error_model=ErrorResponse,
    security_schemes=[BEARER_SCHEME],
    security={BEARER_SCHEME.name: []},
)


def define_operation(
    operation_id: str,
    responses: dict[int, type[ResponseSchema] | None],
    *,
    errors: tuple[int, ...] = (),
    is_public: bool = False,
) -> Callable[[Callable[..., object]], Callable[..., ResponseReturnValue]]:
    """Decorate a view, which then receives its annotated query, json and form parameters validated.

    errors lists the error statuses beyond those that any route can return. Apply this decorator below the
    authorization decorator, so that a request is authorized before its body is read.
    """
    authorization_errors = () if is_public else (401, 403)
    error_statuses = sorted({*errors, *authorization_errors, 413, 422, 500, 503})
    schemas_by_status = responses | dict.fromkeys(error_statuses, ErrorResponse)
    return api_specification.validate(
        operation_id=operation_id,
        resp=Response(**{f"HTTP_{status}": schema for status, schema in schemas_by_status.items()}),
        security={} if is_public else None,
    )
