from uuid import UUID

from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from apps.compliance.models import Feature
from apps.compliance.permissions import FeatureAPIView
from apps.core.pagination import get_page
from apps.core.schema import document_operation
from apps.toolkit.selectors.content import (
    RANKED_ORDERING,
    SAVED_ORDERING,
    list_ranked_content,
    list_saved_content,
)
from apps.toolkit.serializers.content import (
    ContentPageSerializer,
    ContentQuerySerializer,
    NewSavedContentSerializer,
)
from apps.toolkit.services.content import save_content, unsave_content

CONTENT_PAGE_SIZE = 10


class BaseContentView(FeatureAPIView):
    required_feature = Feature.CONTENT_FEED


class ContentView(BaseContentView):
    @document_operation(
        "listContent",
        tags=["content"],
        parameters=[ContentQuerySerializer],
        response=ContentPageSerializer,
    )
    def get(self, request: Request) -> Response:
        query = self.parse_query(ContentQuerySerializer)
        if query["saved"]:
            items, ordering = list_saved_content(partner=self.partner), SAVED_ORDERING
        else:
            items = list_ranked_content(partner=self.partner, locale=query["locale"])
            ordering = RANKED_ORDERING
        page = get_page(items, request, ordering=ordering, page_size=CONTENT_PAGE_SIZE)
        return Response(ContentPageSerializer(page).data)


class SavedContentListView(BaseContentView):
    @document_operation(
        "saveContent",
        tags=["content"],
        request=NewSavedContentSerializer,
        response=None,
        status=204,
    )
    def post(self, request: Request) -> Response:
        save_content(partner=self.partner, **self.parse_body(NewSavedContentSerializer))
        return Response(status=status.HTTP_204_NO_CONTENT)


class SavedContentView(BaseContentView):
    @document_operation("unsaveContent", tags=["content"], response=None, status=204)
    def delete(self, request: Request, content_id: UUID) -> Response:
        unsave_content(partner=self.partner, content_id=content_id)
        return Response(status=status.HTTP_204_NO_CONTENT)
