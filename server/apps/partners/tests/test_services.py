import pytest
from django.utils import timezone

from apps.core.errors import SessionExpiredError
from apps.partners.models import Partner
from apps.partners.services import lock_partner


def test_lock_refuses_a_partner_deleted_since_it_was_loaded(partner):
    Partner.objects.filter(id=partner.id).update(deleted_at=timezone.now())

    with pytest.raises(SessionExpiredError):
        lock_partner(partner=partner)
