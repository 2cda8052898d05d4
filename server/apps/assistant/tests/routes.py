from apps.assistant.services import create_question
from apps.compliance.models import Feature
from apps.partners.models import Plan
from tests.route import Route


def create_chat_rows(owner):
    question = create_question(partner=owner, text="A private question")
    return {"messageId": question.id, "text": question.text}


def create_owner_only_article(owner):
    """Offer the CPA plan, and with it its article, in the owner's country alone."""
    owner.country = "GH"
    owner.save()
    Plan.objects.filter(id="cpa").update(countries=["GH"])
    return {"slug": "cpa"}


ROUTES = [
    Route(method, path, create_rows, body=body, feature=Feature.ASSISTANT)
    for method, path, create_rows, body in [
        ("GET", "/assistant/messages", create_chat_rows, None),
        ("POST", "/assistant/messages", create_chat_rows, {"text": "Hello"}),
        ("DELETE", "/assistant/messages", create_chat_rows, None),
        ("GET", "/assistant/suggestions", create_chat_rows, None),
        ("GET", "/assistant/articles/{slug}", create_owner_only_article, None),
    ]
]
