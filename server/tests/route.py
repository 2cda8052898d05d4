from collections.abc import Callable
from dataclasses import dataclass

from apps.compliance.models import Feature
from apps.partners.models import Partner


@dataclass(frozen=True)
class Route:
    """One operation of the OpenAPI file.

    `create_rows(owner)` creates private rows for `owner` and returns strings that identify them.
    Those strings fill the placeholders of `path` and `query`, and must never reach another partner.
    """

    method: str
    path: str
    create_rows: Callable[[Partner], dict[str, object]] = lambda owner: {}
    query: str = ""
    body: dict | None = None
    feature: Feature | None = None
    is_public: bool = False

    def __str__(self):
        return f"{self.method} {self.path}{self.query}"

    def send(self, client, identifiers):
        url = (self.path + self.query).format(**identifiers)
        return getattr(client, self.method.lower())(url, self.body)
