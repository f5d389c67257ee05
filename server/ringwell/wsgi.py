"""The API (`gunicorn ringwell.wsgi:app`), Celery (`-A ringwell.wsgi:celery`) and CLI entry."""

from ringwell.production import create_production_app

app = create_production_app("threading")
celery = app.extensions["celery"]
