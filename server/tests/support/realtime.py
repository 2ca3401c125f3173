from contextlib import contextmanager

from dev.production_server import wait_until

REFETCH_EVENT = {"poolId": None, "poolVersion": None}


@contextmanager
def open_socket(server, user):
    """Yield a WebSocket that receives every later event for `user`, who must be in a pool."""
    listener = server.client.app.state.realtime_listener
    wait_until(lambda: listener.is_listening and not listener.has_work.is_set(), "LISTEN is idle")
    other_subscribers = set(listener.subscribers)
    with server.client.websocket_connect("/realtime") as socket:
        socket.send_json({"token": user.token})
        wait_until(
            lambda: any(item.pool_ids for item in listener.subscribers - other_subscribers),
            "the WebSocket is subscribed",
        )
        yield socket
