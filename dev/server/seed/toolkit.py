from apps.partners.models import Partner


def seed_toolkit_catalogue() -> None:
    pass


def seed_toolkit_requests(partner: Partner) -> None:
    pass
