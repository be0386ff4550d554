from enum import Enum, auto


class Outcome(Enum):
    DELIVERED = auto()
    # A retry can succeed.
    FAILED = auto()
    # The channel has no address for the user, so a retry cannot succeed.
    UNREACHABLE = auto()
