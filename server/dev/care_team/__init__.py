"""Simulated staff. Every module here registers its actions with `dev.simulation`."""
