"""Registers with the worker the tasks that the services queue."""

from apps.accounts.services.apple import revoke_apple_token
from apps.accounts.services.codes import send_code
from apps.accounts.services.mail import send_notice

__all__ = ["revoke_apple_token", "send_code", "send_notice"]
