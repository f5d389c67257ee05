"""The medicine catalogue: CSV import, search index and search."""
