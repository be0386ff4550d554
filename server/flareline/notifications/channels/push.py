from collections.abc import Sequence

from flareline.devices.models import Device, DevicePlatform
from flareline.devices.service import delete_tokens, get_devices_by_user_id
from flareline.notifications.channels.outcome import Outcome
from flareline.notifications.channels.relay import RelayResult, build_message, post_messages
from flareline.notifications.models import Notification
from flareline.notifications.payloads import restore_payload
from flareline.settings import get_settings


def send_pushes(batch: Sequence[Notification]) -> dict[Notification, Outcome]:
    if get_settings().push_relay_url is None:
        return dict.fromkeys(batch, Outcome.UNREACHABLE)

    target_devices = _get_target_devices(batch)
    messages = []
    for notification, devices in target_devices.items():
        for platform in DevicePlatform:
            if tokens := [device.token for device in devices if device.platform == platform]:
                messages.append(build_message(restore_payload(notification), platform=platform, tokens=tokens))

    result = post_messages(messages)
    outcomes = {row: _record_result(row, devices, result) for row, devices in target_devices.items()}
    delete_tokens(tokens=result.invalid_tokens)
    return outcomes


def _get_target_devices(batch: Sequence[Notification]) -> dict[Notification, list[Device]]:
    devices_by_user_id = get_devices_by_user_id(user_ids={notification.user_id for notification in batch})
    return {
        notification: [
            device
            for device in devices_by_user_id[notification.user_id]
            if notification.session_ids is None or device.session_id in notification.session_ids
        ]
        for notification in batch
    }


def _record_result(notification: Notification, devices: list[Device], result: RelayResult) -> Outcome:
    """Limit a retry to the devices that failed, and cancel the email once any device has been reached."""
    valid_devices = [device for device in devices if device.token not in result.invalid_tokens]
    if not valid_devices:
        return Outcome.UNREACHABLE
    failed_session_ids = [device.session_id for device in valid_devices if device.token in result.retryable_tokens]
    if len(failed_session_ids) < len(valid_devices):
        notification.has_email_fallback = False
        notification.session_ids = failed_session_ids
    return Outcome.FAILED if failed_session_ids else Outcome.DELIVERED
