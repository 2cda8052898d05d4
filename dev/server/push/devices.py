"""What the stand-in gateways know about each device token. It lives in the API's memory."""

from collections import defaultdict
from dataclasses import dataclass, field
from typing import Any, Literal

from django.utils import timezone

DeviceState = Literal["reachable", "uninstalled", "throttled", "outage"]


@dataclass
class FakeDevice:
    """`outage` and `throttled` make the gateway answer 503 and 429 for this token only."""

    state: DeviceState = "reachable"
    state_changed_at_ms: int = 0
    accepted_count: int = 0
    payloads_by_collapse_id: dict[str, dict[str, Any]] = field(default_factory=dict)

    @property
    def payloads(self) -> list[dict[str, Any]]:
        return list(self.payloads_by_collapse_id.values())

    def set_state(self, state: DeviceState) -> None:
        self.state = state
        self.state_changed_at_ms = int(timezone.now().timestamp() * 1000)

    def receive_payload(self, collapse_id: str, payload: dict[str, Any]) -> None:
        self.accepted_count += 1
        self.payloads_by_collapse_id[collapse_id] = payload


devices: defaultdict[str, FakeDevice] = defaultdict(FakeDevice)
