from config.env import env

ASSISTANT_BASE_URL: str = env.str("ASSISTANT_BASE_URL", default="")
ASSISTANT_MODEL: str = env.str("ASSISTANT_MODEL", default="")
ASSISTANT_API_KEY: str = env.str("ASSISTANT_API_KEY", default="")
ASSISTANT_READ_TIMEOUT_SECONDS: float = env.float("ASSISTANT_READ_TIMEOUT_SECONDS", default=60)
ASSISTANT_MESSAGES_PER_MINUTE: int = env.int("ASSISTANT_MESSAGES_PER_MINUTE", default=20)
