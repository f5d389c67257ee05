"""Sections of the data export. Every module here exposes `write_export(archive, profile)`."""
