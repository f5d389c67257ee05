"""Writes openapi.json, or with --check fails when the file is out of date."""

import json
import sys

from flask import Flask

from dev.app import create_dev_app
from dev.settings import REPOSITORY_ROOT

OPENAPI_PATH = REPOSITORY_ROOT / "server" / "openapi.json"


def render_openapi(app: Flask) -> str:
    return json.dumps(app.extensions["api"].spec.to_dict(), indent=2, sort_keys=True) + "\n"


def main() -> None:
    document = render_openapi(create_dev_app())
    if "--check" not in sys.argv:
        OPENAPI_PATH.write_text(document, "utf-8")
    elif OPENAPI_PATH.read_text("utf-8") != document:
        sys.exit("server/openapi.json is out of date: run `npm run generate:api`")


if __name__ == "__main__":
    main()
