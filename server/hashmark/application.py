from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager

from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from hashmark.core.database import create_engine
from hashmark.core.dependencies import Runtime
from hashmark.core.error_handlers import ErrorBody, add_error_handlers
from hashmark.core.middleware import build_middleware
from hashmark.core.services import Services
from hashmark.core.settings import Settings
from hashmark.jobs import schedule_jobs
from hashmark.realtime.listener import RealtimeListener
from hashmark.routes import ROUTERS
from hashmark.web_pages.router import static_files


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def create_app(settings: Settings, services: Services, *, should_run_jobs: bool = True) -> FastAPI:
    runtime = Runtime(settings, services, create_engine(settings.database_url))
    realtime_listener = RealtimeListener(settings.database_url)

    @asynccontextmanager
    async def lifespan(_: FastAPI) -> AsyncIterator[None]:
        async with AsyncExitStack() as stack:
            stack.push_async_callback(runtime.engine.dispose)
            stack.push_async_callback(services.push_sender.close)
            await stack.enter_async_context(realtime_listener.run_in_background())
            if should_run_jobs:
                await stack.enter_async_context(schedule_jobs(runtime))
            yield

    app = FastAPI(
        title="Hashmark",
        version="1.0.0",
        lifespan=lifespan,
        middleware=build_middleware(services.clock),
        generate_unique_id_function=get_operation_id,
        responses={"default": {"model": ErrorBody}},
        # The interactive pages load their scripts from a third party.
        docs_url=None,
        redoc_url=None,
    )
    app.state.runtime = runtime
    app.state.realtime_listener = realtime_listener
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    app.mount("/static", static_files)
    return app
