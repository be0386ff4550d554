import json
from contextlib import contextmanager
from email import message_from_bytes, policy
from threading import Event, Thread

from aiosmtpd.controller import Controller
from werkzeug import Request, Response
from werkzeug.serving import make_server

from tests.concurrency import TIMEOUT_SECONDS
from tests.processes import find_free_port


class MockRelay:
    """A WSGI application that answers as Gorush does in sync mode."""

    def __init__(self):
        self.may_respond = Event()
        self.reset_state()

    def reset_state(self):
        self.messages = []
        self.errors_by_token = {}
        self.status = 200
        self.masks_tokens = False
        self.enabled_platforms = {1, 2}
        self.may_respond.set()

    def sort_messages_by_platform(self):
        return sorted(self.messages, key=lambda message: message["platform"])

    def get_tokens(self):
        return [token for message in self.messages for token in message["tokens"]]

    @Request.application
    def __call__(self, request):
        messages = [item for item in request.json["notifications"] if item["platform"] in self.enabled_platforms]
        self.messages.extend(messages)
        self.may_respond.wait()
        logs = [
            {"type": "failed-push", "token": "***" if self.masks_tokens else token, "error": error}
            for message in messages
            for token in message["tokens"]
            if (error := self.errors_by_token.get(token))
        ]
        return Response(json.dumps({"success": "ok", "counts": len(messages), "logs": logs}), self.status)


class MockMailServer:
    """An aiosmtpd handler."""

    def __init__(self):
        self.reset_state()

    def reset_state(self):
        self.messages = []
        self.refused_addresses = set()

    def get_recipients(self):
        return [message["To"] for message in self.messages]

    # aiosmtpd finds a hook by the name of its SMTP command.
    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if self.refused_addresses.intersection(envelope.rcpt_tos):
            return "451 Try again later"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@contextmanager
def run_mock_servers(relay, mail_server):
    """Yield the environment variables that address the servers."""
    http_server = make_server("127.0.0.1", 0, relay, threaded=True)
    Thread(target=http_server.serve_forever, daemon=True).start()
    smtp_server = Controller(mail_server, hostname="127.0.0.1", port=find_free_port(), ready_timeout=TIMEOUT_SECONDS)
    smtp_server.start()
    yield {
        "PUSH_RELAY_URL": f"http://127.0.0.1:{http_server.port}/api/push",
        "MAIL_SERVER": "127.0.0.1",
        "MAIL_PORT": str(smtp_server.port),
    }
    smtp_server.stop()
    http_server.shutdown()
