from django.conf import settings
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import BaseThrottle, UserRateThrottle

from apps.assistant import serializers
from apps.assistant.selectors import messages
from apps.assistant.selectors.article_detail import get_article_detail
from apps.assistant.selectors.suggestions import get_suggestions
from apps.assistant.services import clear_messages, create_question
from apps.compliance.models import Feature
from apps.compliance.permissions import FeatureAPIView
from apps.core.idempotency import IDEMPOTENCY_PARAMETER, get_idempotency_key
from apps.core.pagination import PageQuerySerializer, get_page
from apps.core.schema import document_operation


class QuestionThrottle(UserRateThrottle):
    scope = "assistant"

    def get_rate(self) -> str:
        return f"{settings.ASSISTANT_MESSAGES_PER_MINUTE}/min"


class AcceptedQuestionResponse(Response):
    """Hands an authorised, stored question to `ReplyConsumer`, which streams the body."""

    def __init__(self, exchange: messages.Exchange) -> None:
        super().__init__()
        self.exchange = exchange


class AssistantAPIView(FeatureAPIView):
    required_feature = Feature.ASSISTANT


class MessagesView(AssistantAPIView):
    def get_throttles(self) -> list[BaseThrottle]:
        return [QuestionThrottle()] if self.request.method == "POST" else []

    @document_operation(
        "listAssistantMessages",
        tags=["assistant"],
        parameters=[PageQuerySerializer],
        response=serializers.ChatMessagePageSerializer,
    )
    def get(self, request: Request) -> Response:
        rows = messages.list_messages(partner=self.partner)
        page = get_page(rows, request, ordering=messages.MESSAGE_ORDERING)
        page["results"] = messages.present_messages(partner=self.partner, messages=page["results"])
        return Response(serializers.ChatMessagePageSerializer(page).data)

    @document_operation(
        "sendAssistantMessage",
        tags=["assistant"],
        parameters=[IDEMPOTENCY_PARAMETER],
        request=serializers.NewMessageSerializer,
        response=serializers.REPLY_EVENT_SCHEMA,
        status=(200, "text/event-stream"),
    )
    def post(self, request: Request) -> Response:
        """Streams `status` and `delta` events, then one `done` or `error` event."""
        question = create_question(
            partner=self.partner,
            idempotency_key=get_idempotency_key(request),
            **self.parse_body(serializers.NewMessageSerializer),
        )
        exchange = messages.get_exchange(partner=self.partner, question=question)
        return AcceptedQuestionResponse(exchange)

    @document_operation("clearAssistantMessages", tags=["assistant"], response=None, status=204)
    def delete(self, request: Request) -> Response:
        clear_messages(partner=self.partner)
        return Response(status=status.HTTP_204_NO_CONTENT)


class SuggestionsView(AssistantAPIView):
    @document_operation(
        "getAssistantSuggestions",
        tags=["suggestions"],
        response=serializers.AssistantSuggestionsSerializer,
    )
    def get(self, request: Request) -> Response:
        suggestions = get_suggestions(partner=self.partner)
        return Response(serializers.AssistantSuggestionsSerializer(suggestions).data)


class ArticleView(AssistantAPIView):
    @document_operation(
        "getHelpArticle", tags=["articles"], response=serializers.HelpArticleSerializer
    )
    def get(self, request: Request, slug: str) -> Response:
        article = get_article_detail(partner=self.partner, slug=slug)
        return Response(serializers.HelpArticleSerializer(article).data)
