"""Writes openapi.json from the application's routes. It opens no database connection."""

import json

from dev.configuration import create_dev_services, create_dev_settings
from dev.databases import SERVER_DIRECTORY
from hashmark.application import create_app


def write_openapi() -> None:
    document = create_app(create_dev_settings(), create_dev_services()).openapi()
    text = json.dumps(document, indent=2, ensure_ascii=False, sort_keys=True)
    (SERVER_DIRECTORY / "openapi.json").write_text(f"{text}\n", encoding="utf-8")


if __name__ == "__main__":
    write_openapi()
