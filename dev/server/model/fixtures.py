"""A pytest plugin that serves the stand-in model over a real loopback socket."""

import socket
import threading
from collections.abc import Iterator
from typing import Any

import pytest
import uvicorn
from django.core.handlers.asgi import ASGIHandler

from dev.server.model.views import ModelState, Scenario, state


@pytest.fixture(scope="session")
def model_url() -> Iterator[str]:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        config = uvicorn.Config(
            ASGIHandler(), lifespan="off", log_config=None, timeout_graceful_shutdown=1
        )
        server = uvicorn.Server(config)
        thread = threading.Thread(target=server.run, args=([listener],), daemon=True)
        thread.start()
        yield f"http://127.0.0.1:{listener.getsockname()[1]}/dev/model"
        server.should_exit = True
        thread.join()


@pytest.fixture
def fake_model(model_url: str, settings: Any) -> ModelState:
    """Point the settings at the stand-in. Set `settings.ASSISTANT_MODEL` to change the scenario."""
    settings.ASSISTANT_BASE_URL = model_url
    settings.ASSISTANT_MODEL = Scenario.NORMAL
    state.reset()
    return state
