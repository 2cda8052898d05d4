from config.env import env

ASSISTANT_BASE_URL: str = env.str("ASSISTANT_BASE_URL", default="")
ASSISTANT_MODEL: str = env.str("ASSISTANT_MODEL", default="")
ASSISTANT_API_KEY: str = env.str("ASSISTANT_API_KEY", default="")
