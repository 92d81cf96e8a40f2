"""Limits failed sign-ins and wrong codes. The counters are in PostgreSQL, not Redis."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import func, or_, select
from sqlalchemy.orm import Session

from mantel.auth.models import AuthAttempt
from mantel.core.codes import hash_code
from mantel.core.errors import DomainError, RateLimitError

ATTEMPT_WINDOW = timedelta(minutes=15)
# One subject, such as an email, on one network address. It is far below the other two limits, so
# one family cannot lock out its Wi-Fi and one stranger cannot lock out an account.
MAX_ATTEMPTS_PER_SUBJECT_AND_ADDRESS = 10
MAX_ATTEMPTS_PER_SUBJECT = 100
MAX_ATTEMPTS_PER_ADDRESS = 100

COUNTED_ERROR_CODES = {"invalid_code", "invalid_credentials", "wrong_password"}


@dataclass(frozen=True)
class Throttle:
    session: Session
    route_path: str
    client_address: str
    now: datetime

    @contextmanager
    def limit_failures(self, subject: str) -> Iterator[None]:
        """Refuse the block if a limit is reached, and count it if it fails on a wrong secret."""
        self.check_limits(subject)
        try:
            yield
        except DomainError as error:
            if error.code in COUNTED_ERROR_CODES:
                self.session.rollback()
                self.record_attempt(subject)
            raise

    def check_limits(self, subject: str) -> None:
        has_subject = AuthAttempt.subject_hash == self._hash_key(subject)
        has_address = AuthAttempt.address_hash == self._hash_key(self.client_address)
        is_limit_reached = or_(
            func.count().filter(has_subject, has_address) >= MAX_ATTEMPTS_PER_SUBJECT_AND_ADDRESS,
            func.count().filter(has_subject) >= MAX_ATTEMPTS_PER_SUBJECT,
            func.count().filter(has_address) >= MAX_ATTEMPTS_PER_ADDRESS,
        )
        statement = select(is_limit_reached).where(
            has_subject | has_address, AuthAttempt.expires_at > self.now
        )
        if self.session.scalar(statement):
            raise RateLimitError(
                "too_many_attempts",
                f"Attempt limit reached within {ATTEMPT_WINDOW.seconds} seconds",
            )

    def record_attempt(self, subject: str) -> None:
        self.session.add(
            AuthAttempt(
                subject_hash=self._hash_key(subject),
                address_hash=self._hash_key(self.client_address),
                expires_at=self.now + ATTEMPT_WINDOW,
            )
        )
        self.session.commit()

    def _hash_key(self, value: str) -> str:
        return hash_code(f"{self.route_path} {value}")
