import uuid

import django.contrib.postgres.functions
import django.contrib.postgres.search
import django.core.serializers.json
import django.db.models.deletion
import django.db.models.functions.datetime
from django.contrib.postgres.operations import TrigramExtension
from django.db import migrations, models

import apps.assistant.screens


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("partners", "0002_add_programme_defaults"),
    ]

    operations = [
        TrigramExtension(),
        migrations.CreateModel(
            name="HelpArticle",
            fields=[
                ("slug", models.SlugField(primary_key=True, serialize=False)),
                ("title", models.CharField(max_length=80)),
                (
                    "category",
                    models.CharField(
                        choices=[
                            ("onboarding", "Onboarding"),
                            ("commissions", "Commissions"),
                            ("campaigns", "Campaigns"),
                            ("programme", "Programme"),
                        ],
                        help_text="Campaign answers carry the risk warning.",
                        max_length=20,
                    ),
                ),
                (
                    "summary",
                    models.TextField(
                        help_text="The assistant’s answer, and the opening of the article.",
                        max_length=800,
                    ),
                ),
                ("body", models.TextField(help_text="The rest of the article.", max_length=6000)),
                (
                    "example_questions",
                    models.TextField(
                        blank=True,
                        db_default="",
                        help_text="One a line, as partners would type them. The first is offered as a suggestion.",
                        max_length=4000,
                    ),
                ),
                (
                    "screen",
                    models.CharField(
                        blank=True,
                        choices=apps.assistant.screens.list_article_screen_choices,
                        db_default="",
                        help_text="The button under the answer.",
                        max_length=20,
                    ),
                ),
                (
                    "feature",
                    models.CharField(
                        blank=True,
                        choices=[
                            ("link_sharing", "Link Sharing"),
                            ("plan_switch", "Plan Switch"),
                            ("content_feed", "Content Feed"),
                            ("white_label", "White Label"),
                            ("sponsorship", "Sponsorship"),
                            ("network", "Network"),
                            ("assistant", "Assistant"),
                        ],
                        db_default="",
                        help_text="Hides the article from partners who don’t have this feature.",
                        max_length=20,
                    ),
                ),
                (
                    "plan_type",
                    models.CharField(
                        blank=True,
                        choices=[
                            ("revshare", "Revenue share"),
                            ("turnover", "Turnover"),
                            ("cpa", "CPA"),
                            ("master", "Master"),
                        ],
                        db_default="",
                        help_text="Hides the article from partners who aren’t offered such a plan.",
                        max_length=20,
                    ),
                ),
                (
                    "audience",
                    models.CharField(
                        blank=True,
                        choices=[
                            ("ppc", "Paid ads"),
                            ("marketer", "Marketer"),
                            ("creator", "Creator"),
                            ("community_owner", "Community Owner"),
                            ("educator", "Educator"),
                            ("advisor", "Advisor"),
                            ("master_partner", "Master Partner"),
                        ],
                        db_default="",
                        help_text="Makes it the playbook for this audience type.",
                        max_length=20,
                    ),
                ),
                (
                    "target_stage",
                    models.CharField(
                        blank=True,
                        choices=[
                            ("click", "Click"),
                            ("signup", "Sign-up"),
                            ("kyc", "KYC"),
                            ("deposit", "Deposit"),
                            ("first_trade", "First Trade"),
                        ],
                        db_default="",
                        help_text="Makes it the playbook for getting clients to this stage.",
                        max_length=20,
                    ),
                ),
                ("is_published", models.BooleanField(db_default=True, default=True)),
                (
                    "search_vector",
                    models.GeneratedField(
                        db_persist=True,
                        expression=django.contrib.postgres.search.CombinedSearchVector(
                            django.contrib.postgres.search.CombinedSearchVector(
                                django.contrib.postgres.search.SearchVector(
                                    "title", config="english", weight="A"
                                ),
                                "||",
                                django.contrib.postgres.search.SearchVector(
                                    "summary", "example_questions", config="english", weight="B"
                                ),
                                django.contrib.postgres.search.SearchConfig("english"),
                            ),
                            "||",
                            django.contrib.postgres.search.SearchVector(
                                "body", config="english", weight="C"
                            ),
                            django.contrib.postgres.search.SearchConfig("english"),
                        ),
                        output_field=django.contrib.postgres.search.SearchVectorField(),
                    ),
                ),
            ],
            options={
                "db_table": "help_article",
                "ordering": ["slug"],
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(
                            (
                                "category__in",
                                ["onboarding", "commissions", "campaigns", "programme"],
                            )
                        ),
                        name="help_article_category_is_known",
                    )
                ],
            },
        ),
        migrations.CreateModel(
            name="ChatMessage",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        db_default=django.contrib.postgres.functions.RandomUUID(),
                        default=uuid.uuid4,
                        editable=False,
                        primary_key=True,
                        serialize=False,
                    ),
                ),
                (
                    "created_at",
                    models.DateTimeField(
                        db_default=django.db.models.functions.datetime.Now(), editable=False
                    ),
                ),
                ("idempotency_key", models.CharField(editable=False, max_length=64, null=True)),
                (
                    "role",
                    models.CharField(
                        choices=[("user", "User"), ("assistant", "Assistant")], max_length=20
                    ),
                ),
                ("text", models.TextField()),
                (
                    "status",
                    models.CharField(
                        choices=[("complete", "Complete"), ("partial", "Partial")],
                        default="complete",
                        max_length=20,
                    ),
                ),
                (
                    "context",
                    models.JSONField(
                        blank=True,
                        default=dict,
                        encoder=django.core.serializers.json.DjangoJSONEncoder,
                    ),
                ),
                ("cards", models.JSONField(blank=True, default=list)),
                (
                    "actions",
                    models.JSONField(
                        blank=True,
                        default=list,
                        encoder=django.core.serializers.json.DjangoJSONEncoder,
                    ),
                ),
                ("source_slugs", models.JSONField(blank=True, default=list)),
                ("suggestions", models.JSONField(blank=True, default=list)),
                (
                    "partner",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT, to="partners.partner"
                    ),
                ),
                (
                    "question",
                    models.OneToOneField(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="reply",
                        to="assistant.chatmessage",
                    ),
                ),
            ],
            options={
                "db_table": "chat_message",
                "indexes": [
                    models.Index(fields=["partner", "-created_at"], name="chat_message_by_partner")
                ],
                "constraints": [
                    models.UniqueConstraint(
                        fields=("partner", "idempotency_key"),
                        name="chatmessage_idempotency_key_is_unique",
                    ),
                    models.CheckConstraint(
                        condition=models.Q(
                            models.Q(("question__isnull", True), ("role", "user")),
                            models.Q(("question__isnull", False), ("role", "assistant")),
                            _connector="OR",
                        ),
                        name="chat_message_reply_has_question",
                    ),
                ],
            },
        ),
    ]
