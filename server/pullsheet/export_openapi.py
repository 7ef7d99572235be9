"""Writes server/openapi.json, or with --check fails if that file is out of date."""

import json
import os
import secrets
import sys
from pathlib import Path

from pullsheet.main import create_app

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def render_openapi() -> str:
    # Creating the app requires settings, but connects to nothing.
    os.environ.update(
        DATABASE_URL="postgresql://localhost/unused",
        REDIS_URL="redis://localhost:6379",
        SECRET_KEY=secrets.token_hex(32),
        MEDIA_DIRECTORY="unused",
        PUBLIC_URL="http://localhost",
    )
    return json.dumps(create_app().openapi(), indent=2) + "\n"


if __name__ == "__main__":
    if "--check" not in sys.argv:
        OPENAPI_PATH.write_text(render_openapi())
    elif OPENAPI_PATH.read_text() != render_openapi():
        sys.exit(f"{OPENAPI_PATH} is out of date; run `npm run generate:api`.")
