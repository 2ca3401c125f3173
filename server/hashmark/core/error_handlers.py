from http import HTTPStatus
from uuid import UUID

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from hashmark.core.errors import ApiError, InvalidInputError, MethodNotAllowedError, NotFoundError
from hashmark.core.request_guard import build_too_large_error
from hashmark.core.schemas import ApiModel
from hashmark.core.validation_errors import convert_validation_error


class RowError(ApiModel):
    """What is wrong in one row of an imported file."""

    row: int
    column: str | None = None
    cause: str


class ErrorBody(ApiModel):
    code: str
    message: str
    detail: str
    game_ids: list[UUID] | None = None
    row_errors: list[RowError] | None = None


def build_error_response(error: ApiError) -> JSONResponse:
    body = ErrorBody.model_validate(
        {"code": error.code, "message": error.message, "detail": error.detail, **error.fields}
    )
    content = body.model_dump(mode="json", exclude_none=True)
    return JSONResponse(content, HTTPStatus(error.status), error.headers)


def convert_http_exception(request: Request, exception: HTTPException) -> ApiError:
    """Convert a refusal by the router, the body parser or the body limit."""
    match exception.status_code:
        case HTTPStatus.NOT_FOUND:
            return NotFoundError("not_found", "Not found", "No route matches the path")
        case HTTPStatus.METHOD_NOT_ALLOWED:
            error = MethodNotAllowedError(
                "method_not_allowed",
                "That action isn't available",
                f"The route does not accept method={request.method}",
            )
            error.headers.update(exception.headers or {})
            return error
        case HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
            return build_too_large_error(request.headers)
        case _:
            return InvalidInputError(
                "invalid_input", "We couldn't read what was sent. Try again.", exception.detail
            )


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        return build_error_response(convert_validation_error(error))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(request: Request, exception: HTTPException) -> JSONResponse:
        return build_error_response(convert_http_exception(request, exception))
