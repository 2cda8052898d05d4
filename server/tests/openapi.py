import yaml
from django.conf import settings

OPENAPI = yaml.safe_load((settings.BASE_DIR / "openapi.yaml").read_text())


def get_operation(route):
    return OPENAPI["paths"][route.path][route.method.lower()]


def list_query_parameters(route):
    parameters = get_operation(route).get("parameters", [])
    return [parameter["name"] for parameter in parameters if parameter["in"] == "query"]


def list_body_fields(route):
    content = get_operation(route).get("requestBody", {}).get("content")
    if content is None:
        return []
    name = content["application/json"]["schema"]["$ref"].rpartition("/")[2]
    return list(OPENAPI["components"]["schemas"][name]["properties"])
