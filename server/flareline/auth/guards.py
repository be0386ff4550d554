from collections.abc import Callable
from functools import wraps
from typing import ParamSpec, TypeVar

from flask import g, request

from flareline.auth.models import UserSession
from flareline.auth.service import authenticate_session
from flareline.auth.tokens import read_bearer_token
from flareline.database import release_connection
from flareline.errors import ApiError, ErrorCode
from flareline.users.models import Role, User

Parameters = ParamSpec("Parameters")
ResponseT = TypeVar("ResponseT")


def require_role(*roles: Role) -> Callable[[Callable[Parameters, ResponseT]], Callable[Parameters, ResponseT]]:
    """Admit only an active user who has an access token and one of roles, as read from the database."""

    def decorator(view: Callable[Parameters, ResponseT]) -> Callable[Parameters, ResponseT]:
        @wraps(view)
        def wrapper(*args: Parameters.args, **kwargs: Parameters.kwargs) -> ResponseT:
            session = authenticate_session(claims=read_bearer_token(is_refresh_token=False))
            user = session.user
            if user.role not in roles:
                raise ApiError(ErrorCode.FORBIDDEN, f"role={user.role} is not allowed, expected {' or '.join(roles)}")
            g.current_session = session
            if request.method != "GET":
                # A body can take minutes to arrive on a weak signal.
                release_connection()
            return view(*args, **kwargs)

        return wrapper

    return decorator


def get_current_session() -> UserSession:
    """Return the session that require_role admitted."""
    session: UserSession = g.current_session
    return session


def get_current_user() -> User:
    """Return the user whom require_role admitted."""
    return get_current_session().user
