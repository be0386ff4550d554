"""Every rate limit. A whole plant shares one client address, so the limits on an address alone are high.

Apply a limit below require_role if its key is the user, and below define_operation if its key has the email.
"""

import time

from flask import Flask, Response, g, request
from flask_limiter import Limiter, RateLimitExceeded

from flareline.api.client_address import get_client_address
from flareline.api.error_handlers import handle_api_error
from flareline.auth.guards import get_current_user
from flareline.auth.passwords import verify_password
from flareline.errors import ApiError, ErrorCode
from flareline.settings import Settings

REDIS_TIMEOUT_SECONDS = 0.5
WRONG_PASSWORD_LIMIT = "10/15 minutes"

limiter = Limiter(get_client_address, strategy="moving-window", in_memory_fallback_enabled=True, swallow_errors=True)


def register_rate_limits(app: Flask, settings: Settings) -> None:
    app.config.update(
        RATELIMIT_STORAGE_URI=str(settings.redis_url),
        RATELIMIT_STORAGE_OPTIONS={
            "key_prefix": f"{settings.redis_namespace}:rate_limits",
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        },
    )
    limiter.init_app(app)
    app.register_error_handler(RateLimitExceeded, _handle_rate_limit)


def _handle_rate_limit(error: RateLimitExceeded) -> Response:
    response = handle_api_error(ApiError(ErrorCode.RATE_LIMITED, f"The limit of {error.description} is exceeded"))
    if exceeded_limit := limiter.current_limit:
        response.retry_after = max(1, exceeded_limit.reset_at - int(time.time()))
    return response


def _get_email_key() -> str:
    email: str = request.context.json.email  # type: ignore[attr-defined]  # SpecTree adds the validated body.
    return email


def _get_address_and_email_key() -> str:
    return f"{get_client_address()} {_get_email_key()}"


def _get_user_key() -> str:
    return str(get_current_user().id)


def _get_wrong_password_key() -> str:
    limit_key: str = g.wrong_password_key
    return limit_key


limit_registrations = limiter.limit("300/hour")
limit_logins = limiter.limit("600/minute")
limit_code_calls = limiter.limit("300/hour")
limit_code_emails_per_address = limiter.limit("5/hour", key_func=_get_address_and_email_key)
# Enter this one inside the view, after the other limits, so that one client address cannot exhaust it.
limit_code_emails = limiter.limit("20/hour", key_func=_get_email_key)
limit_uploads = limiter.limit("300/10 minutes", key_func=_get_user_key)

# These two share a counter. Entering either raises RateLimitExceeded at the limit, and only the first increments it.
_count_wrong_password = limiter.shared_limit(WRONG_PASSWORD_LIMIT, "wrong_passwords", key_func=_get_wrong_password_key)
_check_wrong_password_count = limiter.shared_limit(
    WRONG_PASSWORD_LIMIT, "wrong_passwords", key_func=_get_wrong_password_key, deduct_when=lambda _response: False
)


def verify_password_within_limit(password: str, password_hash: str | None, *, limit_key: str) -> bool:
    """Return whether password is correct. Once limit_key has reached the limit, raise for any password.

    The limit applies to the result. Every request of a concurrent burst would pass a check that preceded the hashing.
    """
    g.wrong_password_key = limit_key
    if verify_password(password, password_hash):
        with _check_wrong_password_count:
            return True
    with _count_wrong_password:
        return False
