"""Celery tasks and periodic jobs. Every module here is imported at start-up."""
