from config.settings.base import TRUSTED_PROXY_COUNT
from config.validation import read_integer

_auth_requests_per_minute = read_integer("AUTH_REQUESTS_PER_MINUTE", default=20, minimum=1)

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["apps.accounts.authentication.SessionJWTAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_RENDERER_CLASSES": ["apps.core.renderers.JSONRenderer"],
    "DEFAULT_PARSER_CLASSES": ["apps.core.parsers.JSONParser"],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "DEFAULT_THROTTLE_RATES": {
        "credentials": f"{_auth_requests_per_minute}/min",
        "refresh": f"{_auth_requests_per_minute * 10}/min",
    },
    "EXCEPTION_HANDLER": "apps.core.error_responses.handle_api_exception",
    "JSON_UNDERSCOREIZE": {"no_underscore_before_number": True},
    "NUM_PROXIES": TRUSTED_PROXY_COUNT,
    "URL_FORMAT_OVERRIDE": None,
}
JSON_CAMEL_CASE = {"JSON_UNDERSCOREIZE": REST_FRAMEWORK["JSON_UNDERSCOREIZE"]}

SPECTACULAR_SETTINGS = {
    "TITLE": "Tributary API",
    "VERSION": "1.0.0",
    "CAMELIZE_NAMES": True,
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_ADD_EXPLICIT_BLANK_NULL_CHOICE": False,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.contrib.djangorestframework_camel_case.camelize_serializer_fields",
    ],
    "SERVE_INCLUDE_SCHEMA": False,
}
