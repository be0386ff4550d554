"""The client of Gorush's POST /api/push. Messages have the shape that expo-notifications reads."""

import logging
import re
from dataclasses import dataclass, field
from typing import Any

import requests
from pydantic import BaseModel

from flareline.devices.models import DevicePlatform
from flareline.notifications.models import NotificationEvent
from flareline.notifications.schemas import NotificationPayload
from flareline.settings import get_settings

RELAY_TIMEOUT_SECONDS = 10
MAX_MESSAGES_PER_REQUEST = 100
PLATFORM_CODES = {DevicePlatform.IOS: 1, DevicePlatform.ANDROID: 2}
# Gorush passes on the reason from APNs or the error message from FCM.
INVALID_TOKEN_ERROR = re.compile(
    "BadDeviceToken|ExpiredToken|Unregistered|NotRegistered"
    "|Requested entity was not found|not a valid FCM registration token",
    re.IGNORECASE,
)

RelayMessage = dict[str, Any]

logger = logging.getLogger(__name__)


class RelayLogEntry(BaseModel):
    type: str
    token: str
    error: str = ""


class RelayResponse(BaseModel):
    logs: list[RelayLogEntry] | None = None


@dataclass(frozen=True)
class RelayResult:
    invalid_tokens: set[str] = field(default_factory=set)
    retryable_tokens: set[str] = field(default_factory=set)


def build_message(payload: NotificationPayload, *, platform: DevicePlatform, tokens: list[str]) -> RelayMessage:
    is_emergency = payload.event == NotificationEvent.REPORT_CREATED
    message: RelayMessage = {"tokens": tokens, "platform": PLATFORM_CODES[platform], "priority": "high"}
    if platform == DevicePlatform.ANDROID:
        # With a top-level title or message, FCM would display the push itself and bypass expo-notifications.
        return message | {
            "data": {
                "title": payload.title,
                "message": payload.body,
                "body": payload.model_dump_json(),
                "channelId": "emergencies" if is_emergency else "updates",
                "tag": str(payload.id),
            }
        }
    return message | {
        "title": payload.title,
        "message": payload.body,
        "data": {"body": payload.model_dump(mode="json")},
        "topic": get_settings().push_ios_topic,
        "push_type": "alert",
        "sound": "default",
        "interruption_level": "time-sensitive" if is_emergency else "active",
        "collapse_id": str(payload.id),
    }


def post_messages(messages: list[RelayMessage]) -> RelayResult:
    result = RelayResult()
    if not messages:
        return result
    relay_url = str(get_settings().push_relay_url)
    response = requests.post(relay_url, json={"notifications": messages}, timeout=RELAY_TIMEOUT_SECONDS)
    response.raise_for_status()

    sent_tokens = {token for message in messages for token in message["tokens"]}
    for entry in RelayResponse.model_validate_json(response.content).logs or []:
        if entry.type != "failed-push":
            continue
        if entry.token not in sent_tokens:
            raise ValueError(f"The relay reported error={entry.error} for an unknown token; set log.hide_token=false")
        logger.warning("The relay reported error=%s", entry.error)
        if INVALID_TOKEN_ERROR.search(entry.error):
            result.invalid_tokens.add(entry.token)
        else:
            result.retryable_tokens.add(entry.token)
    return result
