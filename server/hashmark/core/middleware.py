from starlette.middleware import Middleware
from starlette.middleware.gzip import GZipMiddleware

from hashmark.core.cache_control import CacheControlMiddleware
from hashmark.core.clock import Clock
from hashmark.core.error_boundary import ErrorBoundaryMiddleware
from hashmark.core.request_guard import RequestGuardMiddleware
from hashmark.core.request_log import RequestLogMiddleware
from hashmark.core.server_time import ServerTimeMiddleware


def build_middleware(clock: Clock) -> list[Middleware]:
    """Outermost first. All are plain ASGI: BaseHTTPMiddleware would start a task for each poll."""
    return [
        Middleware(ServerTimeMiddleware, clock=clock),
        Middleware(CacheControlMiddleware),
        Middleware(RequestLogMiddleware),
        Middleware(ErrorBoundaryMiddleware),
        Middleware(RequestGuardMiddleware),
        Middleware(GZipMiddleware, minimum_size=1024, compresslevel=4),
    ]
