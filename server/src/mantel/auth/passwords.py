"""Password hashing. A hash takes about 0.3 s: callers release their database connection first."""

from passlib.context import CryptContext

# Plain bcrypt ignores every byte after the 72nd; bcrypt_sha256 does not.
password_context = CryptContext(schemes=["bcrypt_sha256"])


def hash_password(password: str) -> str:
    return password_context.hash(password)


def verify_password(password: str, password_hash: str | None) -> bool:
    """Check `password`. A `password_hash` of None fails in the same time as a mismatch."""
    return password_context.verify(password, password_hash)
