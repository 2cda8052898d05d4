"""Django's management commands under the dev settings: `npm run manage -- <command>`."""

import os
import sys
from pathlib import Path

from django.core.management import execute_from_command_line

if __name__ == "__main__":
    repository_root = Path(__file__).resolve().parents[1]
    sys.path[:1] = [str(repository_root / "server"), str(repository_root)]
    os.environ.setdefault("DJANGO_SETTINGS_MODULE", "dev.server.settings")
    execute_from_command_line(sys.argv)
