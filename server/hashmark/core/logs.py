"""JSON logs that hold no token, code or e-mail address."""

import json
import logging
import logging.config
import re
import traceback
from contextvars import ContextVar
from datetime import UTC, datetime

# Hashmark's own messages hold no such value; a library's might.
EMAIL_OR_TOKEN_PATTERN = re.compile(r"[\w.+-]{1,64}@[\w.-]+|eyJ[\w.-]+")
MAX_CAUSE_COUNT = 5

current_request_id: ContextVar[str | None] = ContextVar("current_request_id", default=None)


def describe_exceptions(error: BaseException | None) -> list[dict[str, object]]:
    """List `error` and its causes by type and stack. Their texts can quote input."""
    descriptions: list[dict[str, object]] = []
    while error is not None and len(descriptions) < MAX_CAUSE_COUNT:
        frames = traceback.extract_tb(error.__traceback__)
        description: dict[str, object] = {
            "type": f"{type(error).__module__}.{type(error).__qualname__}",
            "stack": [f"{frame.filename}:{frame.lineno} {frame.name}" for frame in frames],
        }
        for attribute in ("sqlstate", "constraint_name", "errno"):
            if value := getattr(error, attribute, None):
                description[attribute] = value
        descriptions.append(description)
        error = error.__cause__ or error.__context__
    return descriptions


class JsonFormatter(logging.Formatter):
    """Writes one object a line. `extra={"fields": {...}}` adds members to it."""

    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "message": EMAIL_OR_TOKEN_PATTERN.sub("[redacted]", record.getMessage()),
            **getattr(record, "fields", {}),
        }
        if request_id := current_request_id.get():
            entry["requestId"] = request_id
        if record.exc_info:
            entry["exceptions"] = describe_exceptions(record.exc_info[1])
        return json.dumps(entry)


def has_no_websocket_url(record: logging.LogRecord) -> bool:
    return '"WebSocket ' not in str(record.msg)


def configure_logging() -> None:
    """Replace uvicorn's configuration, whose access log prints URLs with invite codes."""
    logging.config.dictConfig(
        {
            "version": 1,
            "disable_existing_loggers": False,
            "formatters": {"json": {"()": JsonFormatter}},
            "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
            # At INFO, the HTTP client logs URLs, and those of APNs contain device tokens.
            "root": {"level": "WARNING", "handlers": ["stderr"]},
            "loggers": {
                "hashmark": {"level": "INFO"},
                "uvicorn": {"handlers": [], "propagate": True},
                "uvicorn.error": {"level": "INFO", "filters": [has_no_websocket_url]},
                "uvicorn.access": {"handlers": [], "propagate": False},
            },
        }
    )
