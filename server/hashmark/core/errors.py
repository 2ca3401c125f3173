from http import HTTPStatus


class ApiError(Exception):
    """A refusal. `message` is for the user, `detail` for the programmer."""

    status: HTTPStatus

    def __init__(self, code: str, message: str, detail: str, **fields: object) -> None:
        """`fields` are further members of `ErrorBody`, such as `game_ids`."""
        super().__init__(detail)
        self.code = code
        self.message = message
        self.detail = detail
        self.fields = fields
        self.headers: dict[str, str] = {}


class UnauthorizedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED


class ForbiddenError(ApiError):
    status = HTTPStatus.FORBIDDEN


class NotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND


class ConflictError(ApiError):
    status = HTTPStatus.CONFLICT


class InvalidInputError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY


class ContentTooLargeError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class InternalError(ApiError):
    status = HTTPStatus.INTERNAL_SERVER_ERROR


class MethodNotAllowedError(ApiError):
    status = HTTPStatus.METHOD_NOT_ALLOWED


class RetryableError(ApiError):
    """A refusal that tells the client when to repeat the request."""

    def __init__(self, code: str, message: str, detail: str, *, retry_after_seconds: int) -> None:
        super().__init__(code, message, detail)
        self.headers["Retry-After"] = str(retry_after_seconds)


class TooManyRequestsError(RetryableError):
    status = HTTPStatus.TOO_MANY_REQUESTS


class ServiceUnavailableError(RetryableError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
