"""The dev entry: `uvicorn dev.main:app`."""

from dev.configuration import allow_browser_origins, create_dev_services, create_dev_settings
from hashmark.application import create_app

app = allow_browser_origins(create_app(create_dev_settings(), create_dev_services()))
