"""Production settings, read from the environment. A setting without a default is required."""

from config.settings.accounts import *  # noqa: F403
from config.settings.admin import *  # noqa: F403
from config.settings.api import *  # noqa: F403
from config.settings.assistant import *  # noqa: F403
from config.settings.base import *  # noqa: F403
from config.settings.jobs import *  # noqa: F403
from config.settings.logs import *  # noqa: F403
from config.settings.push import *  # noqa: F403
