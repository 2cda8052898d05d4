from config.env import env
from config.validation import read_integer, read_url

ASSISTANT_BASE_URL = (
    read_url("ASSISTANT_BASE_URL") if env.str("ASSISTANT_BASE_URL", default="") else ""
)
ASSISTANT_MODEL: str = env.str("ASSISTANT_MODEL", default="")
ASSISTANT_API_KEY: str = env.str("ASSISTANT_API_KEY", default="")
ASSISTANT_READ_TIMEOUT_SECONDS = read_integer(
    "ASSISTANT_READ_TIMEOUT_SECONDS", default=60, minimum=1
)
ASSISTANT_MESSAGES_PER_MINUTE = read_integer("ASSISTANT_MESSAGES_PER_MINUTE", default=20, minimum=1)
