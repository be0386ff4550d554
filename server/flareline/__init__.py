from pathlib import Path

from flask import Flask
from flask_jwt_extended import JWTManager
from flask_mail import Mail
from flask_migrate import Migrate
from werkzeug.middleware.proxy_fix import ProxyFix

from flareline.api.cors import register_cors
from flareline.api.error_handlers import register_error_handlers
from flareline.api.request_ids import add_request_id_header
from flareline.auth.rate_limits import register_rate_limits
from flareline.auth.tokens import ACCESS_TOKEN_LIFETIME, SESSION_LIFETIME
from flareline.blueprints import register_blueprints
from flareline.database import ENGINE_OPTIONS, POOL_SIZE, db
from flareline.files.storage import register_storage
from flareline.notifications.socket_server import register_socket_server
from flareline.security_headers import add_security_headers
from flareline.settings import Settings, load_settings, register_settings
from flareline.task_queue import register_task_queue
from flareline.user_administration.commands import create_admin_command

MAX_JSON_BODY_BYTES = 128 * 1024
MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


def create_app(settings: Settings | None = None, *, max_database_connections: int = POOL_SIZE) -> Flask:
    """Build the application from settings, which default to the environment."""
    settings = settings or load_settings()
    app = Flask(__name__, static_folder=None)
    app.config.update(
        SECRET_KEY=settings.secret_key.get_secret_value(),
        SQLALCHEMY_DATABASE_URI=settings.sqlalchemy_url,
        SQLALCHEMY_ENGINE_OPTIONS=ENGINE_OPTIONS | {"pool_size": max_database_connections},
        JWT_ACCESS_TOKEN_EXPIRES=ACCESS_TOKEN_LIFETIME,
        JWT_REFRESH_TOKEN_EXPIRES=SESSION_LIFETIME,
        MAX_CONTENT_LENGTH=MAX_JSON_BODY_BYTES,
        MAIL_DEFAULT_SENDER=settings.mail_default_sender,
    )

    # Flask's documented way to add middleware assigns to a method.
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=0)  # type: ignore[method-assign]
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    JWTManager(app)
    Mail(app)

    register_cors(app, settings.cors_origins)
    register_settings(app, settings)
    register_rate_limits(app, settings)
    register_task_queue(app, settings)
    register_socket_server(app, settings)
    register_storage(app, settings)
    register_blueprints(app)
    register_error_handlers(app)
    app.after_request(add_security_headers)
    app.after_request(add_request_id_header)
    app.cli.add_command(create_admin_command)
    return app
