"""Domain errors. Services raise them and `error_handlers` maps each class to an HTTP status."""

from collections.abc import Mapping


class DomainError(Exception):
    """`code` is stable and the app translates it. `details` adds fields to the response body."""

    def __init__(
        self,
        code: str,
        message: str,
        *,
        field_errors: Mapping[str, str] | None = None,
        details: Mapping[str, object] | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.field_errors = field_errors
        self.details = details or {}


class AuthenticationError(DomainError):
    pass


class PermissionDeniedError(DomainError):
    pass


class NotFoundError(DomainError):
    def __init__(self, resource_name: str, key: object, code: str = "not_found") -> None:
        super().__init__(code, f"{resource_name} {key} does not exist")


class ConflictError(DomainError):
    pass


class PayloadTooLargeError(DomainError):
    pass


class InvalidInputError(DomainError):
    pass


class InvalidFieldError(InvalidInputError):
    def __init__(self, field_name: str, code: str, message: str) -> None:
        super().__init__(code, message, field_errors={field_name: code})


class RateLimitError(DomainError):
    pass
