import io
import os
from pathlib import Path

import openpyxl
import pytest

GAMES_HEADER = "week,kickoff,away_team,home_team"
KICKOFF = "2030-09-08T17:00:00Z"


def build_csv(*lines):
    return "".join(f"{line}\n" for line in lines).encode()


def build_workbook(*sheets):
    """Return an XLSX file with one sheet for each list of rows."""
    workbook = openpyxl.Workbook()
    workbook.remove(workbook.active)
    for rows in sheets:
        sheet = workbook.create_sheet()
        for row in rows:
            sheet.append(row)
    content = io.BytesIO()
    workbook.save(content)
    return content.getvalue()


def upload_file(user, path, content, *, expect=200, **fields):
    return user.post(path, files={"file": ("upload", content)}, data=fields, expect=expect)


def import_feed(server, content, *, kind="games", league="nfl/2030", expect=200, **fields):
    return upload_file(server.feed, f"/feed/{league}/{kind}", content, expect=expect, **fields)


def get_counts(report):
    return report["createdCount"], report["updatedCount"], report["unchangedCount"]


def get_error_cells(error):
    return [(item["row"], item.get("column")) for item in error["rowErrors"]]


def read_nfl_data(name):
    directory = os.environ.get("NFL_DATA_DIRECTORY")
    if not directory:
        pytest.skip("NFL_DATA_DIRECTORY is not set")
    return (Path(directory) / name).read_bytes()
