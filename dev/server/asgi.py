"""The real application behind the fault injector."""

from config.asgi import application as production_application
from dev.server.faults import FaultInjector

application = FaultInjector(production_application)
