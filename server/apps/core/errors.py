from rest_framework import status
from rest_framework.exceptions import APIException


class ApiError(APIException):
    """An error that the API sends as `{field, code, message}`. Partners read `message`."""

    def __init__(self, *, code: str, message: str, field: str | None = None) -> None:
        super().__init__(message, code)
        self.code = code
        self.message = message
        self.field = field


class RuleError(ApiError):
    """The request is well formed but breaks a programme rule."""

    status_code = status.HTTP_422_UNPROCESSABLE_ENTITY


class ForbiddenError(ApiError):
    status_code = status.HTTP_403_FORBIDDEN


class SessionExpiredError(ApiError):
    status_code = status.HTTP_401_UNAUTHORIZED

    def __init__(self) -> None:
        super().__init__(code="session_expired", message="Your session has ended. Sign in again.")
