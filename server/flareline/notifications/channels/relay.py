"""The client of Gorush's POST /api/push. Messages have the shape that expo-notifications reads."""

import logging
import re
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from typing import Any

import requests
from pydantic import BaseModel, ValidationError

from flareline.devices.models import DevicePlatform
from flareline.notifications.models import NotificationEvent
from flareline.notifications.schemas import NotificationPayload
from flareline.settings import get_settings

RELAY_TIMEOUT_SECONDS = 10
MAX_MESSAGES_PER_REQUEST = 100
PLATFORM_CODES = {DevicePlatform.IOS: 1, DevicePlatform.ANDROID: 2}
EMERGENCY_EVENTS = (NotificationEvent.REPORT_CREATED, NotificationEvent.INJURY_REPORTED, NotificationEvent.ESCALATION)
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
    counts: int | None = None
    logs: list[RelayLogEntry] | None = None


@dataclass(frozen=True)
class RelayResult:
    invalid_tokens: set[str]
    retryable_tokens: set[str]


def build_message(payload: NotificationPayload, *, platform: DevicePlatform, tokens: list[str]) -> RelayMessage:
    is_emergency = payload.event in EMERGENCY_EVENTS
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
    """Post one concurrent request for each platform, so that an outage of one does not affect the other."""
    relay_url = str(get_settings().push_relay_url)
    with ThreadPoolExecutor() as executor:
        futures = [
            executor.submit(_post_platform_messages, relay_url, platform_messages)
            for code in PLATFORM_CODES.values()
            if (platform_messages := [message for message in messages if message["platform"] == code])
        ]
    errors_by_token = {token: error for future in futures for token, error in future.result().items()}
    for error in set(errors_by_token.values()):
        logger.warning("A push failed with error=%s", error)
    invalid_tokens = {token for token, error in errors_by_token.items() if INVALID_TOKEN_ERROR.search(error)}
    return RelayResult(invalid_tokens=invalid_tokens, retryable_tokens=errors_by_token.keys() - invalid_tokens)


def _post_platform_messages(relay_url: str, messages: list[RelayMessage]) -> dict[str, str]:
    """Return the error of each token that failed."""
    tokens = {token for message in messages for token in message["tokens"]}
    try:
        response = requests.post(relay_url, json={"notifications": messages}, timeout=RELAY_TIMEOUT_SECONDS)
        response.raise_for_status()
        body = RelayResponse.model_validate_json(response.content)
    except requests.HTTPError:
        return dict.fromkeys(tokens, f"The relay returned status={response.status_code}")
    except (requests.RequestException, ValidationError) as error:
        return dict.fromkeys(tokens, f"The request to the relay raised {type(error).__name__}")

    # Gorush discards the messages of a disabled platform without a log entry.
    if body.counts == 0:
        return dict.fromkeys(tokens, f"platform={messages[0]['platform']} is not enabled on the relay")
    errors_by_token = {entry.token: entry.error for entry in body.logs or [] if entry.type == "failed-push"}
    if not errors_by_token.keys() <= tokens:
        logger.warning("The relay reported errors=%s", set(errors_by_token.values()))
        return dict.fromkeys(tokens, "A failure has an empty or masked token; log.hide_token must be false")
    return errors_by_token
