# One image for API, realtime, worker and beat. The build context is server/.
FROM python:3.11-slim-bookworm AS packages
RUN pip install --no-cache-dir 'poetry>=2.2,<3'
WORKDIR /app
COPY pyproject.toml poetry.lock poetry.toml ./
RUN poetry install --only main --compile --no-interaction

FROM python:3.11-slim-bookworm
RUN useradd --system --create-home --uid 10001 ringwell \
    && install -d -o ringwell -m 700 /var/lib/ringwell/files
WORKDIR /app
COPY --from=packages /app/.venv .venv
COPY migrations migrations
COPY ringwell ringwell
ENV PATH=/app/.venv/bin:$PATH \
    PYTHONUNBUFFERED=1 \
    FLASK_APP=ringwell.wsgi \
    STORAGE_DIRECTORY=/var/lib/ringwell/files
USER ringwell
