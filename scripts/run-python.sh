#!/usr/bin/env bash
# Runs the server's Python, from server/, with this script's arguments.
set -euo pipefail
cd "$(dirname "$0")/../server"

if [ ! -x .venv/bin/python ]; then
  echo "server/.venv is missing. Create it with: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt" >&2
  exit 1
fi
exec .venv/bin/python "$@"
