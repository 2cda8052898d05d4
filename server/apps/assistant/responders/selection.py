from apps.assistant.responders.base import Responder
from apps.assistant.responders.retrieval import RetrievalResponder


def create_responder() -> Responder:
    return RetrievalResponder()
