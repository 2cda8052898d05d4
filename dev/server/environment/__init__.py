"""Importing this package gives every required variable a development default."""

import os

from dev.server.environment import accounts, base, push

for name, value in (base.DEFAULTS | accounts.DEFAULTS | push.DEFAULTS).items():
    os.environ.setdefault(name, value)
