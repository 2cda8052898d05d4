from apps.compliance.admin import partners, rules

__all__ = ["partners", "rules"]
