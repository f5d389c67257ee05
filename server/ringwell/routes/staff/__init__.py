"""Routes for the staff, clinician and pharmacy consoles."""
