"""The Ringwell server."""
