from flask import Flask

from flareline.audit import routes as audit_routes
from flareline.auth import routes as auth_routes
from flareline.config import routes as config_routes
from flareline.dashboard import routes as dashboard_routes
from flareline.devices import routes as device_routes
from flareline.email_codes import routes as email_code_routes
from flareline.files import routes as file_routes
from flareline.health import routes as health_routes
from flareline.notification_routes import routes as notification_route_routes
from flareline.notifications import routes as notification_routes
from flareline.profile import routes as profile_routes
from flareline.reports import routes as report_routes
from flareline.user_administration import routes as user_administration_routes


def register_blueprints(app: Flask) -> None:
    app.register_blueprint(auth_routes.blueprint)
    app.register_blueprint(user_administration_routes.blueprint)
    app.register_blueprint(file_routes.blueprint)
    app.register_blueprint(report_routes.blueprint)
    app.register_blueprint(dashboard_routes.blueprint)
    app.register_blueprint(device_routes.blueprint)
    app.register_blueprint(notification_routes.blueprint)
    app.register_blueprint(notification_route_routes.blueprint)
    app.register_blueprint(email_code_routes.blueprint)
    app.register_blueprint(profile_routes.blueprint)
    app.register_blueprint(audit_routes.blueprint)
    app.register_blueprint(config_routes.blueprint)
    app.register_blueprint(health_routes.blueprint)
