from starlette.types import ASGIApp, Message, Receive, Scope, Send

from hashmark.core.clock import Clock


class ServerTimeMiddleware:
    """Adds X-Server-Time to every response. The app corrects its countdowns with it."""

    def __init__(self, app: ASGIApp, *, clock: Clock) -> None:
        self.app = app
        self.clock = clock

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_time(message: Message) -> None:
            if message["type"] == "http.response.start":
                time = self.clock.get_time().isoformat(timespec="milliseconds")
                message["headers"] = [*message["headers"], (b"x-server-time", time.encode())]
            await send(message)

        await self.app(scope, receive, send_with_time)
