"""Flask CLI commands. Every module here exposes a `command_group`."""
