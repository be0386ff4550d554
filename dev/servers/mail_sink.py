"""An SMTP server that prints each message and forwards none. GET /messages?to=<address> lists them."""

from dataclasses import dataclass
from email import message_from_bytes, policy

import click
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from flask import Flask, Response, jsonify, request
from gevent.pywsgi import WSGIServer

LOOPBACK_ADDRESS = "127.0.0.1"


@dataclass(frozen=True)
class ReceivedMessage:
    to: list[str]
    subject: str
    text: str


app = Flask(__name__)
received_messages: list[ReceivedMessage] = []


class RecordingHandler:
    # aiosmtpd finds a hook by the name of its SMTP command.
    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        email = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        message = ReceivedMessage(to=envelope.rcpt_tos, subject=str(email["Subject"]), text=email.get_content())
        received_messages.append(message)
        click.echo(f"To: {', '.join(message.to)}\nSubject: {message.subject}\n\n{message.text}")
        return "250 OK"


@app.get("/messages")
def list_messages() -> Response:
    address = request.args["to"]
    return jsonify([message for message in received_messages if address in message.to])


@click.command()
@click.option("--smtp-port", type=int, required=True)
@click.option("--http-port", type=int, required=True)
def main(smtp_port: int, http_port: int) -> None:
    Controller(RecordingHandler(), hostname=LOOPBACK_ADDRESS, port=smtp_port).start()
    WSGIServer((LOOPBACK_ADDRESS, http_port), app, log=None).serve_forever()


if __name__ == "__main__":
    main()
