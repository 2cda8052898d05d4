import os
from pathlib import Path

API_PORT = int(os.environ.get("API_PORT", "8000"))
PREVIEW_PORT = int(os.environ.get("PREVIEW_PORT", "5173"))
STATE_DIRECTORY = Path(__file__).resolve().parents[3] / ".tmp" / f"server-{API_PORT}"

DEFAULTS = {
    "DATABASE_URL": "postgres:///tributary_dev",
    "JWT_SIGNING_KEY": "dev-only-signing-key-dev-only-signing-key",
    "LANDING_URL": "https://broker.example/",
    "LOG_FORMAT": "text",
    "LOG_LEVEL": "warning",
    "MEDIA_ROOT": str(STATE_DIRECTORY / "media"),
    "PUBLIC_URL": f"http://localhost:{API_PORT}",
    "REDIS_URL": "",
    "SECRET_KEY": "dev-only-secret-key",
    "SERVE_STATIC_FILES": "false",
}
