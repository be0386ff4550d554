"""A worker that is started with --include for this module waits for the relay without a timeout."""

from flareline.notifications.channels import relay

relay.RELAY_TIMEOUT_SECONDS = None
