"""Checks of the environment. Each failure ends the process with one line that names a variable."""

import json
import os
from typing import Any, NoReturn
from urllib.parse import urlsplit
from zoneinfo import available_timezones


def refuse_to_start(reason: str) -> NoReturn:
    raise SystemExit(f"Cannot start: {reason}. See docs/deployment.md.")


def require_variables(*names: str) -> None:
    missing_names = [name for name in names if not os.environ.get(name, "").strip()]
    if missing_names:
        refuse_to_start(f"set {', '.join(missing_names)} in the environment")


def read_url(name: str, *, default: str = "") -> str:
    url = os.environ.get(name, default).strip()
    if not _is_http_url(url):
        refuse_to_start(f"{name} must be an http or https URL, such as https://example.com")
    return url


def read_origin(name: str) -> str:
    """Return the URL in `name` without a trailing slash. It must have no path or query."""
    origin = read_url(name).rstrip("/")
    if any(urlsplit(origin)[2:]):
        refuse_to_start(f"{name} must have no path, query or fragment")
    return origin


def read_integer(name: str, *, default: int, minimum: int) -> int:
    value = os.environ.get(name, str(default)).strip()
    if not value.isdecimal() or int(value) < minimum:
        refuse_to_start(f"{name} must be an integer of at least {minimum}, not {value!r}")
    return int(value)


def read_choice(name: str, *, default: str, choices: list[str]) -> str:
    value = os.environ.get(name, default).strip().lower()
    if value not in choices:
        refuse_to_start(f"{name} must be one of {', '.join(choices)}, not {value!r}")
    return value


def read_json_object(name: str) -> dict[str, Any]:
    """Return the JSON object in `name`, or an empty one if `name` is unset."""
    try:
        value = json.loads(os.environ.get(name) or "{}")
    except json.JSONDecodeError:
        value = None
    if not isinstance(value, dict):
        refuse_to_start(f"{name} must be a JSON object")
    return value


def read_time_zone(name: str) -> str:
    time_zone = os.environ.get(name, "UTC").strip()
    if time_zone != "UTC" and time_zone not in available_timezones():
        refuse_to_start(f"{name} must be an IANA name, such as Europe/London, not {time_zone!r}")
    return time_zone


def _is_http_url(url: str) -> bool:
    try:
        parts = urlsplit(url)
        has_address = bool(parts.hostname) and parts.port != 0
    except ValueError:
        return False
    return has_address and parts.scheme in ("http", "https") and len(url.split()) == 1
