"""Runs the server for the Chromium tests, on a free port, until standard input closes.

The first line of standard output is a JSON object with `url`, `databaseUrl` and `feedToken`.
"""

import asyncio
import json
import logging
import socket
import sys
from dataclasses import replace
from datetime import UTC, datetime
from threading import Thread
from typing import Annotated

import typer
import uvicorn

from dev.configuration import (
    DEV_FEED_TOKEN,
    allow_browser_origins,
    create_dev_services,
    create_dev_settings,
)
from dev.databases import create_temporary_database, get_database_url
from dev.seed.database import seed_empty_database
from hashmark.application import create_app
from hashmark.core.settings import MailSettings
from hashmark.core.smtp_mailer import SmtpMailer
from tests.browser import control
from tests.browser.snapshots import save_snapshot
from tests.support.stand_ins import RecordingPushSender


def create_controlled_app(database_url, smtp_port, clock):
    settings = create_dev_settings().model_copy(update={"database_url": database_url})
    mail_settings = MailSettings(
        smtp_host="127.0.0.1",
        smtp_port=smtp_port,
        smtp_security="none",
        smtp_username=None,
        mail_from="hashmark@example.com",
    )
    services = replace(
        create_dev_services(),
        clock=clock,
        mailer=SmtpMailer(mail_settings, clock),
        push_sender=RecordingPushSender(),
    )
    app = create_app(settings, services)
    app.include_router(control.router)
    return allow_browser_origins(app)


def serve_until_input_closes(database_url, smtp_port, clock):
    app = create_controlled_app(database_url, smtp_port, clock)
    config = uvicorn.Config(
        app, log_level="warning", timeout_keep_alive=120, timeout_graceful_shutdown=2
    )
    server = uvicorn.Server(config)

    def stop_at_end_of_input():
        sys.stdin.read()
        server.should_exit = True

    Thread(target=stop_at_end_of_input, daemon=True).start()
    listener = socket.create_server(("127.0.0.1", 0))
    url = f"http://127.0.0.1:{listener.getsockname()[1]}"
    address = {"url": url, "databaseUrl": database_url, "feedToken": DEV_FEED_TOKEN}
    print(json.dumps(address), flush=True)
    server.run(sockets=[listener])


def run_server(
    smtp_port: Annotated[int, typer.Option()],
    start_time: Annotated[str, typer.Option(help="The clock's first time, in ISO 8601.")],
    database_url: Annotated[str | None, typer.Option(help="Join this database.")] = None,
    should_seed: Annotated[bool, typer.Option("--seed", help="Insert the dev seed.")] = False,
):
    # On a busy machine a job outlasts its interval, and each skipped run would log a warning.
    logging.getLogger("apscheduler.scheduler").setLevel(logging.ERROR)
    now = datetime.fromisoformat(start_time)
    clock = control.OffsetClock(now - datetime.now(UTC))
    if database_url is not None:
        serve_until_input_closes(database_url, smtp_port, clock)
        return
    with create_temporary_database(get_database_url()) as temporary_url:
        if should_seed:
            asyncio.run(seed_empty_database(temporary_url, now=now))
        asyncio.run(save_snapshot(temporary_url))
        serve_until_input_closes(temporary_url, smtp_port, clock)


if __name__ == "__main__":
    typer.run(run_server)
