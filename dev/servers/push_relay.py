"""A stand-in for Gorush. It streams each push to the browser that registered the token."""

import json
import time
from collections import defaultdict, deque
from collections.abc import Iterator
from queue import Empty, SimpleQueue
from threading import Lock

from flask import Flask, Response, request
from flask_cors import CORS

BACKLOG_SECONDS = 30
MAX_BACKLOG_LENGTH = 100
# A closed stream is detected only by writing to it.
HEARTBEAT_INTERVAL_SECONDS = 0.2


class DeviceInbox:
    """Passes each payload to the open streams of one token, or stores it for the next stream."""

    def __init__(self) -> None:
        self._lock = Lock()
        self._streams: list[SimpleQueue[str]] = []
        self._backlog: deque[tuple[float, str]] = deque(maxlen=MAX_BACKLOG_LENGTH)

    def add_payload(self, payload_json: str) -> None:
        with self._lock:
            for stream in self._streams:
                stream.put(payload_json)
            if not self._streams:
                self._backlog.append((time.monotonic(), payload_json))

    def stream_events(self) -> Iterator[str]:
        stream = self._open_stream()
        try:
            while True:
                try:
                    yield f"data: {stream.get(timeout=HEARTBEAT_INTERVAL_SECONDS)}\n\n"
                except Empty:
                    yield ": heartbeat\n\n"
        finally:
            with self._lock:
                self._streams.remove(stream)

    def _open_stream(self) -> SimpleQueue[str]:
        stream: SimpleQueue[str] = SimpleQueue()
        with self._lock:
            for received_at, payload_json in self._backlog:
                if time.monotonic() - received_at < BACKLOG_SECONDS:
                    stream.put(payload_json)
            self._backlog.clear()
            self._streams.append(stream)
        return stream


app = Flask(__name__)
CORS(app)
inboxes_by_token: defaultdict[str, DeviceInbox] = defaultdict(DeviceInbox)


@app.post("/api/push")
def accept_pushes() -> dict[str, object]:
    messages = request.get_json()["notifications"]
    for message in messages:
        # The payload is a JSON string for Android and an object for iOS.
        body = message["data"]["body"]
        for token in message["tokens"]:
            inboxes_by_token[token].add_payload(body if isinstance(body, str) else json.dumps(body))
    return {"success": "ok", "counts": sum(len(message["tokens"]) for message in messages), "logs": []}


@app.get("/devices/<token>/events")
def stream_pushes(token: str) -> Response:
    events = inboxes_by_token[token].stream_events()
    return Response(events, mimetype="text/event-stream", headers={"Cache-Control": "no-store"})
