from werkzeug.security import check_password_hash, generate_password_hash

from flareline.concurrency import run_in_thread


def hash_password(password: str) -> str:
    return run_in_thread(generate_password_hash, password)


def verify_password(password: str, password_hash: str | None) -> bool:
    """Check password. An unknown account (password_hash=None) takes as long as a wrong password."""
    if password_hash is None:
        hash_password(password)
        return False
    return run_in_thread(check_password_hash, password_hash, password)
