FROM python:3.11-slim-bookworm AS build
RUN pip install --no-cache-dir "poetry>=2,<3"
WORKDIR /app
COPY pyproject.toml poetry.lock poetry.toml ./
RUN poetry install --only main --no-root --compile --no-interaction

FROM python:3.11-slim-bookworm
# Typst prints a box for a glyph that no installed font has.
RUN apt-get update \
    && apt-get install --yes --no-install-recommends \
        fonts-noto-core fonts-noto-cjk fonts-noto-color-emoji \
    && rm -rf /var/lib/apt/lists/* \
    && useradd --system --uid 10001 pullsheet \
    && install --directory --owner pullsheet /var/lib/pullsheet/media
WORKDIR /app
COPY --from=build /app/.venv .venv
COPY alembic.ini ./
COPY migrations migrations
COPY pullsheet pullsheet
ENV PATH=/app/.venv/bin:$PATH \
    PYTHONPATH=/app \
    PYTHONUNBUFFERED=1 \
    MEDIA_DIRECTORY=/var/lib/pullsheet/media
USER pullsheet
EXPOSE 8000
# The one socket event has no data, and compression would hold buffers for every phone.
CMD ["uvicorn", "pullsheet.main:create_app", "--factory", "--host", "0.0.0.0", "--port", "8000", \
    "--ws-per-message-deflate", "false"]
