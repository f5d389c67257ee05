"""SQLAlchemy models. Every module here is imported at start-up."""
