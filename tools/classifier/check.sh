#!/usr/bin/env bash
# Lints and type-checks the training code.
set -euo pipefail
cd "$(dirname "$0")"

python3 -m venv .venv/check
source .venv/check/bin/activate
pip install --quiet --disable-pip-version-check --requirement requirements-check.txt
ruff check
ruff format --check
mypy
