from enum import StrEnum, auto


class ErrorCode(StrEnum):
    INVALID_CREDENTIALS = auto()
    UNAUTHORIZED = auto()
    AWAITING_APPROVAL = auto()
    ACCESS_DENIED = auto()
    FORBIDDEN = auto()
    NOT_FOUND = auto()
    ATTACHMENT_NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    ASSIGNEE_CHANGED = auto()
    CONFLICT = auto()
    CONTENT_MISMATCH = auto()
    EMAIL_TAKEN = auto()
    INVALID_TRANSITION = auto()
    INVALID_USER_STATUS = auto()
    LAST_ADMIN = auto()
    PUSH_UNAVAILABLE = auto()
    REPORT_CLOSED = auto()
    ROUTE_EXISTS = auto()
    FILE_TOO_LARGE = auto()
    REQUEST_TOO_LARGE = auto()
    UNSUPPORTED_FILE_TYPE = auto()
    VALIDATION_ERROR = auto()
    EXPORT_TOO_LARGE = auto()
    INVALID_ROUTE_TARGET = auto()
    INVALID_CODE = auto()
    WRONG_PASSWORD = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()


HTTP_STATUS_BY_CODE = {
    ErrorCode.INVALID_CREDENTIALS: 401,
    ErrorCode.UNAUTHORIZED: 401,
    ErrorCode.AWAITING_APPROVAL: 403,
    ErrorCode.ACCESS_DENIED: 403,
    ErrorCode.FORBIDDEN: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.ATTACHMENT_NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.ASSIGNEE_CHANGED: 409,
    ErrorCode.CONFLICT: 409,
    ErrorCode.CONTENT_MISMATCH: 409,
    ErrorCode.EMAIL_TAKEN: 409,
    ErrorCode.INVALID_TRANSITION: 409,
    ErrorCode.INVALID_USER_STATUS: 409,
    ErrorCode.LAST_ADMIN: 409,
    ErrorCode.PUSH_UNAVAILABLE: 409,
    ErrorCode.REPORT_CLOSED: 409,
    ErrorCode.ROUTE_EXISTS: 409,
    ErrorCode.FILE_TOO_LARGE: 413,
    ErrorCode.REQUEST_TOO_LARGE: 413,
    ErrorCode.UNSUPPORTED_FILE_TYPE: 415,
    ErrorCode.VALIDATION_ERROR: 422,
    ErrorCode.EXPORT_TOO_LARGE: 422,
    ErrorCode.INVALID_ROUTE_TARGET: 422,
    ErrorCode.INVALID_CODE: 422,
    ErrorCode.WRONG_PASSWORD: 422,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
}


class ApiError(Exception):
    """Ends the request with an error response. The open transaction is rolled back."""

    def __init__(self, code: ErrorCode, message: str, field_errors: dict[str, str] | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.field_errors = field_errors


class InvalidFieldsError(ApiError):
    def __init__(self, field_errors: dict[str, str]) -> None:
        super().__init__(ErrorCode.VALIDATION_ERROR, f"Invalid fields: {', '.join(field_errors)}", field_errors)
