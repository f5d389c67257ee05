"""Locates the real data sets that the reference checks read."""

import os
from pathlib import Path

import pytest

REPOSITORY_ROOT = Path(__file__).parents[3]


def get_reference_directory(name):
    if not os.environ.get("REFERENCE_DATA_DIR"):
        pytest.exit(f"Set REFERENCE_DATA_DIR to a directory that contains {name}/", returncode=1)
    return REPOSITORY_ROOT / os.environ["REFERENCE_DATA_DIR"] / name
