from django.contrib.postgres.search import SearchVector, SearchVectorField
from django.core.serializers.json import DjangoJSONEncoder
from django.db import models

from apps.assistant.screens import list_article_screen_choices
from apps.compliance.models import Feature
from apps.core.models import create_choice_constraint
from apps.partners.models import Audience, IdempotentModel, PlanType
from apps.referrals.models import FunnelStage

MAX_QUESTION_LENGTH = 2000
SEARCH_CONFIG = "english"


class MessageRole(models.TextChoices):
    USER = "user"
    ASSISTANT = "assistant"


class MessageStatus(models.TextChoices):
    COMPLETE = "complete"
    PARTIAL = "partial"


class ChatMessage(IdempotentModel):
    """A question, or the reply to one. A reply keeps the figures as they were when it was given."""

    role = models.CharField(max_length=20, choices=MessageRole)
    text = models.TextField()
    status = models.CharField(max_length=20, choices=MessageStatus, default=MessageStatus.COMPLETE)
    question = models.OneToOneField(
        "self", on_delete=models.CASCADE, null=True, blank=True, related_name="reply"
    )
    context = models.JSONField(default=dict, blank=True, encoder=DjangoJSONEncoder)
    cards = models.JSONField(default=list, blank=True)
    actions = models.JSONField(default=list, blank=True, encoder=DjangoJSONEncoder)
    source_slugs = models.JSONField(default=list, blank=True)
    suggestions = models.JSONField(default=list, blank=True)

    class Meta:
        db_table = "chat_message"
        indexes = [models.Index(name="chat_message_by_partner", fields=["partner", "-created_at"])]
        constraints = [
            *IdempotentModel.Meta.constraints,
            models.CheckConstraint(
                name="chat_message_reply_has_question",
                condition=models.Q(role=MessageRole.USER, question__isnull=True)
                | models.Q(role=MessageRole.ASSISTANT, question__isnull=False),
            ),
        ]

    def __str__(self) -> str:
        return f"{self.get_role_display()} message {self.id}"


class ArticleCategory(models.TextChoices):
    ONBOARDING = "onboarding"
    COMMISSIONS = "commissions"
    CAMPAIGNS = "campaigns"
    PROGRAMME = "programme"


class HelpArticle(models.Model):
    slug = models.SlugField(primary_key=True)
    title = models.CharField(max_length=80)
    category = models.CharField(
        max_length=20, choices=ArticleCategory, help_text="Campaign answers carry the risk warning."
    )
    summary = models.TextField(
        max_length=800, help_text="The assistant’s answer, and the opening of the article."
    )
    body = models.TextField(max_length=6000, help_text="The rest of the article.")
    example_questions = models.TextField(
        max_length=4000,
        blank=True,
        db_default="",
        help_text="One a line, as partners would type them. The first is offered as a suggestion.",
    )
    screen = models.CharField(
        max_length=20,
        choices=list_article_screen_choices,
        blank=True,
        db_default="",
        help_text="The button under the answer.",
    )
    feature = models.CharField(
        max_length=20,
        choices=Feature,
        blank=True,
        db_default="",
        help_text="Hides the article from partners who don’t have this feature.",
    )
    plan_type = models.CharField(
        max_length=20,
        choices=PlanType,
        blank=True,
        db_default="",
        help_text="Hides the article from partners who aren’t offered such a plan.",
    )
    audience = models.CharField(
        max_length=20,
        choices=Audience,
        blank=True,
        db_default="",
        help_text="Makes it the playbook for this audience type.",
    )
    target_stage = models.CharField(
        max_length=20,
        choices=FunnelStage,
        blank=True,
        db_default="",
        help_text="Makes it the playbook for getting clients to this stage.",
    )
    is_published = models.BooleanField(default=True, db_default=True)
    search_vector = models.GeneratedField(
        expression=SearchVector("title", config=SEARCH_CONFIG, weight="A")
        + SearchVector("summary", "example_questions", config=SEARCH_CONFIG, weight="B")
        + SearchVector("body", config=SEARCH_CONFIG, weight="C"),
        output_field=SearchVectorField(),
        db_persist=True,
    )

    class Meta:
        db_table = "help_article"
        ordering = ["slug"]
        constraints = [create_choice_constraint("help_article", "category", ArticleCategory)]

    def __str__(self) -> str:
        return self.title
