"""Accepts Socket.IO connections, and closes those whose session or role has changed.

A socket joins only the room of its session. The worker reads the sessions to address from the database for each
event, so access never depends on a socket having been closed.
"""

import logging
from dataclasses import dataclass
from uuid import UUID

from flask import Flask, request
from flask_socketio import Namespace, SocketIO, join_room
from socketio import RedisManager
from socketio.exceptions import ConnectionRefusedError
from sqlalchemy.exc import SQLAlchemyError

from flareline.auth.models import UserSession
from flareline.auth.service import authenticate_session, select_active_session_ids
from flareline.auth.tokens import decode_access_token
from flareline.database import db
from flareline.errors import ApiError, ErrorCode
from flareline.settings import Settings
from flareline.task_queue import REDIS_TIMEOUT_OPTIONS
from flareline.users.models import Role, User

REVOCATION_CHECK_INTERVAL_SECONDS = 1

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class SocketIdentity:
    session_id: UUID
    role: Role | None


class AuthenticatedNamespace(Namespace):
    def __init__(self, app: Flask, socket_server: SocketIO) -> None:
        super().__init__("/")
        self._app = app
        self._socket_server = socket_server
        self._identities_by_socket_id: dict[str, SocketIdentity] = {}
        self._is_checking_revocations = False

    def on_connect(self, auth: object = None) -> None:
        identity = _authenticate_socket(auth)
        join_room(str(identity.session_id))
        self._identities_by_socket_id[_get_socket_id()] = identity
        if not self._is_checking_revocations:
            self._is_checking_revocations = True
            self._socket_server.start_background_task(self._check_revocations)

    def on_disconnect(self, _reason: str) -> None:
        self._identities_by_socket_id.pop(_get_socket_id(), None)

    def _check_revocations(self) -> None:
        while self._identities_by_socket_id:
            self._socket_server.sleep(REVOCATION_CHECK_INTERVAL_SECONDS)
            try:
                self._disconnect_revoked_sockets()
            except SQLAlchemyError as error:
                logger.warning("Checking the sessions of open sockets failed: %s", error)
        self._is_checking_revocations = False

    def _disconnect_revoked_sockets(self) -> None:
        identities = self._identities_by_socket_id.copy()
        session_ids = {identity.session_id for identity in identities.values()}
        statement = select_active_session_ids().add_columns(User.role).where(UserSession.id.in_(session_ids))
        with self._app.app_context():
            valid_identities = {SocketIdentity(*row) for row in db.session.execute(statement)}
        for socket_id, identity in identities.items():
            if identity not in valid_identities:
                # The stubs omit server. ignore_queue closes the local socket without a message through Redis.
                self._socket_server.server.disconnect(socket_id, ignore_queue=True)  # type: ignore[attr-defined]


def register_socket_server(app: Flask, settings: Settings) -> None:
    redis_url = str(settings.redis_url)
    channel = f"{settings.redis_namespace}:socketio"
    # A subscription is idle between events, so it has keepalive probes instead of a read timeout.
    subscriber_options = REDIS_TIMEOUT_OPTIONS | {"socket_timeout": None, "socket_keepalive": True}
    socket_server = SocketIO(  # type: ignore[call-arg]  # The stubs omit transports.
        app,
        async_mode="gevent",
        transports=["websocket"],
        client_manager=RedisManager(redis_url, channel, redis_options=subscriber_options),
        # Native clients choose their own Origin. A socket authenticates by token, not by cookie, so any is safe.
        cors_allowed_origins="*",
        max_http_buffer_size=app.config["MAX_CONTENT_LENGTH"],
    )
    socket_server.on_namespace(AuthenticatedNamespace(app, socket_server))
    app.extensions["socket_publisher"] = RedisManager(
        redis_url, channel, write_only=True, redis_options=REDIS_TIMEOUT_OPTIONS
    )


def _authenticate_socket(auth: object) -> SocketIdentity:
    token = auth.get("token") if isinstance(auth, dict) else None
    if not isinstance(token, str) or not token.isascii():
        raise ConnectionRefusedError(ErrorCode.UNAUTHORIZED)
    try:
        session = authenticate_session(claims=decode_access_token(token))
    except ApiError as error:
        raise ConnectionRefusedError(error.code) from error
    except SQLAlchemyError as error:
        raise ConnectionRefusedError(ErrorCode.SERVICE_UNAVAILABLE) from error
    return SocketIdentity(session.id, session.user.role)


def _get_socket_id() -> str:
    socket_id: str = request.sid  # type: ignore[attr-defined]  # Flask-SocketIO adds it.
    return socket_id
