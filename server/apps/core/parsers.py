from collections.abc import Mapping
from typing import IO, Any

from djangorestframework_camel_case.parser import CamelCaseJSONParser
from rest_framework.exceptions import ParseError


class JSONParser(CamelCaseJSONParser):
    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        """JSON is always UTF-8, so the charset in `parser_context` is ignored."""
        try:
            return super().parse(stream, media_type)  # type: ignore[no-untyped-call]
        except RecursionError as error:
            raise ParseError("The JSON body is nested too deeply.") from error
