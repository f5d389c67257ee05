"""HTTP routes. Every module here exposes a `blueprint`, registered at start-up."""
