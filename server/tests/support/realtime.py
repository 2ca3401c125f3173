import time
from contextlib import contextmanager

REFETCH_EVENT = {"poolId": None, "poolVersion": None}


def wait_until(condition, timeout_seconds=30):
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        assert time.monotonic() < deadline, f"Condition is false after {timeout_seconds} seconds"
        time.sleep(0.01)


@contextmanager
def open_socket(server, user):
    """Yield a WebSocket that receives every later event for `user`, who must be in a pool."""
    listener = server.client.app.state.realtime_listener
    wait_until(lambda: listener.is_listening and not listener.has_work.is_set())
    other_subscribers = set(listener.subscribers)
    with server.client.websocket_connect("/realtime") as socket:
        socket.send_json({"token": user.token})
        wait_until(lambda: any(item.pool_ids for item in listener.subscribers - other_subscribers))
        yield socket
