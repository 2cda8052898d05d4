from typing import cast

from rest_framework.permissions import BasePermission, IsAuthenticated
from rest_framework.request import Request
from rest_framework.views import APIView

from apps.compliance.models import Feature
from apps.compliance.selectors.features import list_enabled_features
from apps.core.errors import ForbiddenError
from apps.partners.base_views import PartnerAPIView
from apps.partners.models import Partner


def require_feature(*, partner: Partner, feature: Feature) -> None:
    if feature not in list_enabled_features(partner=partner):
        message = "This isn’t available on your account."
        raise ForbiddenError(code="feature_unavailable", message=message)


class HasFeature(BasePermission):
    def has_permission(self, request: Request, view: APIView) -> bool:
        feature_view = cast(FeatureAPIView, view)
        require_feature(partner=feature_view.partner, feature=feature_view.required_feature)
        return True


class FeatureAPIView(PartnerAPIView):
    """Answers 403 `feature_unavailable` to every method unless `required_feature` is enabled."""

    permission_classes = (IsAuthenticated, HasFeature)
    required_feature: Feature
