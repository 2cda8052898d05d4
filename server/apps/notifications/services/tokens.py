from uuid import UUID

from django.db import connection, transaction
from django.utils import timezone

from apps.notifications.models import PushToken, StatusChange
from apps.partners.models import Partner


@transaction.atomic
def register_push_token(*, session_id: UUID, platform: str, token: str) -> None:
    """Make `token` the session's only token.

    Another session that holds `token` loses it, together with its unsent notifications.
    """
    with connection.cursor() as cursor:
        # Serialises concurrent registrations of a token that has no row to lock yet.
        cursor.execute("SELECT pg_advisory_xact_lock(hashtextextended(%s, 0))", [token])
    PushToken.objects.filter(token=token).exclude(session_id=session_id).delete()
    PushToken.objects.update_or_create(
        session_id=session_id,
        defaults={"platform": platform, "token": token, "registered_at": timezone.now()},
    )


def unregister_push_token(*, session_id: UUID) -> None:
    PushToken.objects.filter(session_id=session_id).delete()


def delete_push_data(*, partner: Partner) -> None:
    """Delete the partner's tokens, unsent notifications and unprocessed status changes."""
    PushToken.objects.filter(session__user__partner=partner).delete()
    StatusChange.objects.filter(partner=partner).delete()
