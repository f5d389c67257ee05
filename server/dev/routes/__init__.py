"""Routes under /dev. Every module here exposes a plain Flask `blueprint`."""
