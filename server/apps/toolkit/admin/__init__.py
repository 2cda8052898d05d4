from apps.toolkit.admin import catalogue, requests

__all__ = ["catalogue", "requests"]
