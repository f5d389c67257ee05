"""Sample data. Every module here registers its seeds with `dev.seeding`."""
