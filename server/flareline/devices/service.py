from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, or_, select

from flareline.auth.models import UserSession
from flareline.auth.service import build_unexpired_condition
from flareline.database import acquire_transaction_lock, db
from flareline.devices.models import Device, DevicePlatform
from flareline.errors import ApiError, ErrorCode


def register_device(*, session_id: UUID, token: str, platform: DevicePlatform) -> None:
    """Assign token to the session, and remove it from any other session."""
    acquire_transaction_lock(f"device:{token}")
    # The row lock orders this call with a sign-out and with another registration for the same session.
    if not db.session.scalar(select(UserSession.id).where(UserSession.id == session_id).with_for_update()):
        raise ApiError(ErrorCode.UNAUTHORIZED, f"session_id={session_id} is revoked")
    db.session.execute(delete(Device).where(or_(Device.token == token, Device.session_id == session_id)))
    db.session.add(Device(session_id=session_id, token=token, platform=platform))
    db.session.commit()


def unregister_device(*, session_id: UUID) -> None:
    db.session.execute(delete(Device).where(Device.session_id == session_id))
    db.session.commit()


def get_devices_by_user_id(*, user_ids: Collection[UUID]) -> defaultdict[UUID, list[Device]]:
    statement = (
        select(UserSession.user_id, Device)
        .join_from(UserSession, Device)
        .where(UserSession.user_id.in_(user_ids), build_unexpired_condition())
    )
    devices_by_user_id = defaultdict(list)
    for user_id, device in db.session.execute(statement):
        devices_by_user_id[user_id].append(device)
    return devices_by_user_id


def delete_tokens(*, tokens: Collection[str]) -> None:
    """Delete tokens in the caller's transaction."""
    if tokens:
        db.session.execute(delete(Device).where(Device.token.in_(tokens)))
