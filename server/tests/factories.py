from datetime import timedelta

from factory import LazyAttribute, LazyFunction, SelfAttribute, Sequence, SubFactory
from factory.alchemy import SQLAlchemyModelFactory
from werkzeug.security import generate_password_hash

from flareline.auth.models import UserSession
from flareline.database import get_current_time
from flareline.notification_routes.models import NotificationRoute, RouteEvent
from flareline.report_records.models import Report, ReportStatus, ReportType
from flareline.users.models import Role, User, UserStatus
from tests.database import factory_session

PASSWORD = "correct horse battery"
NEW_PASSWORD = "another horse staple"


def generate_fast_hash(password):
    return generate_password_hash(password, method="pbkdf2:sha256:1")


class BaseFactory(SQLAlchemyModelFactory):
    class Meta:
        abstract = True
        sqlalchemy_session = factory_session
        sqlalchemy_session_persistence = "commit"


class UserFactory(BaseFactory):
    class Meta:
        model = User

    email = Sequence(lambda index: f"user{index}@example.com")
    password_hash = generate_fast_hash(PASSWORD)
    full_name = Sequence(lambda index: f"User {index}")
    company_name = "Acme Castings"
    status = UserStatus.ACTIVE
    role = LazyAttribute(lambda user: None if user.status in ("pending", "rejected") else Role.SUPPLIER)


class UserSessionFactory(BaseFactory):
    class Meta:
        model = UserSession

    user = SubFactory(UserFactory)


class ReportFactory(BaseFactory):
    class Meta:
        model = Report

    class Params:
        supplier = SubFactory(UserFactory)

    supplier_id = SelfAttribute("supplier.id")
    supplier_name = SelfAttribute("supplier.full_name")
    company_name = SelfAttribute("supplier.company_name")
    type = ReportType.FIRE
    location = "Hall 2"
    description = "Smoke in the paint shop"
    status = ReportStatus.OPEN
    created_at = LazyFunction(get_current_time)
    occurred_at = SelfAttribute("created_at")
    updated_at = SelfAttribute("created_at")
    closed_at = LazyAttribute(lambda report: report.created_at if report.status == ReportStatus.CLOSED else None)


class AcknowledgedReportFactory(ReportFactory):
    class Params:
        assignee = SubFactory(UserFactory, role=Role.MONITOR)

    assignee_id = SelfAttribute("assignee.id")
    assignee_name = SelfAttribute("assignee.full_name")
    acknowledged_at = SelfAttribute("created_at")
    assigned_at = SelfAttribute("acknowledged_at")


class OverdueReportFactory(ReportFactory):
    created_at = LazyFunction(lambda: get_current_time() - timedelta(seconds=301))


class NotificationRouteFactory(BaseFactory):
    class Meta:
        model = NotificationRoute

    event = RouteEvent.UPDATE_POSTED
    target_role = Role.MONITOR
