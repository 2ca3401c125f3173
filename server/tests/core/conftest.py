import pytest
from fastapi import UploadFile
from fastapi.testclient import TestClient
from sqlalchemy import text

from hashmark.application import create_app
from hashmark.core.database import execute_sql
from hashmark.core.dependencies import SessionDep


def add_probe_routes(app):
    @app.post("/probe/upload")
    async def get_file_size(file: UploadFile):
        return file.size

    @app.get("/probe/exception")
    async def raise_exception(text: str):
        raise ValueError(text)

    @app.get("/probe/sql")
    async def run_statement(statement: str, session: SessionDep):
        await execute_sql(session, text(statement))


@pytest.fixture(scope="module")
def probe_client(running_server):
    """A client of a second application, with routes that take an upload and fail on request."""
    runtime = running_server.runtime
    app = create_app(runtime.settings, runtime.services, should_run_jobs=False)
    add_probe_routes(app)
    with TestClient(app) as client:
        yield client
