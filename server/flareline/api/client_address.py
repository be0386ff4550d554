from ipaddress import IPv6Address, IPv6Network

from flask_limiter.util import get_remote_address

IPV6_PREFIX_LENGTH = 64


def get_client_address() -> str:
    """Identify the caller's network. An IPv6 client can use any address of its /64, so the prefix identifies it."""
    remote_address = get_remote_address()
    try:
        address = IPv6Address(remote_address)
    except ValueError:
        return remote_address
    return str(address.ipv4_mapped or IPv6Network((int(address), IPV6_PREFIX_LENGTH), strict=False))
