#!/bin/sh
set -e
cd server
poetry run ruff check ..
poetry run ruff format --check ..
PYTHONPATH=.:.. poetry run mypy manage.py apps config ../dev
poetry run lint-imports
poetry run python ../dev/manage.py makemigrations --check --dry-run
