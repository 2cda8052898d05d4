import asyncio
import json

import pytest
from django.db import connection

from apps.assistant import consumers
from apps.assistant.database import run_with_database
from apps.assistant.models import MAX_QUESTION_LENGTH
from apps.assistant.selectors.messages import list_messages
from apps.assistant.services import clear_messages
from apps.assistant.tests.chat import TIMEOUT_SECONDS, ReplyStream
from apps.compliance.models import FeatureRule
from dev.server.model.views import OPENING_TEXT, Scenario
from tests.factories import PartnerFactory, PayoutFactory

QUESTION = "How much have I earned this month?"


async def fetch_rows(partner):
    rows = list_messages(partner=partner).values_list("role", "status", "text")
    return await run_with_database(list, rows)


@pytest.fixture
async def stalled_stream(open_stream, fake_model, settings):
    settings.ASSISTANT_MODEL = Scenario.STALL_MID_STREAM
    stream = await (await open_stream(QUESTION, "key")).read_until_delta()
    yield stream
    if not stream.communicator.future.done():
        await stream.disconnect()


async def test_reply_streams_status_then_deltas_then_done(read_reply):
    stream = await read_reply(QUESTION)

    assert list(dict(stream.events)) == ["status", "delta", "done"]
    assert stream.text == stream.message["text"]
    assert "$120.50" in stream.text


async def test_stream_disables_buffering(read_reply):
    stream = await read_reply(QUESTION)

    assert stream.headers[b"content-type"] == b"text/event-stream; charset=utf-8"
    assert stream.headers[b"x-accel-buffering"] == b"no"
    assert stream.chunks[0].startswith(":")


async def test_done_carries_card_and_action(read_reply):
    message = (await read_reply(QUESTION)).message

    assert message["cards"][0]["currencies"][0]["groups"][0]["groupKey"] == "revshare"
    assert (message["actions"][0]["screen"], message["actions"][0]["groupBy"]) == (
        "earnings",
        "type",
    )


async def test_stream_requires_token(committing_db):
    stream = await (await ReplyStream(None).open({"text": QUESTION})).read_to_end()

    assert stream.error == (401, None, "session_expired")


async def test_stream_requires_feature(read_reply):
    await run_with_database(FeatureRule.objects.create, feature="assistant", enabled=False)

    assert (await read_reply(QUESTION)).error == (403, None, "feature_unavailable")


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        ({"text": "  "}, (422, "text", "blank")),
        ({"text": "a" * (MAX_QUESTION_LENGTH + 1)}, (422, "text", "max_length")),
        ({"text": "a\x00"}, (422, "text", "null_characters_not_allowed")),
        ({"text": "a", "context": {"from": "2026-01-01"}}, (422, "to", "required")),
        (b"{", (400, None, "parse_error")),
        (b" " * (consumers.MAX_BODY_BYTES + 1), (413, None, "request_too_large")),
    ],
    ids=["blank", "too-long", "nul", "half-period", "not-json", "too-large"],
)
async def test_invalid_body_is_refused_as_json(read_reply, body, expected):
    assert (await read_reply(body)).error == expected


async def test_longest_question_of_escaped_emoji_is_accepted(read_reply):
    stream = await read_reply(json.dumps({"text": "😀" * MAX_QUESTION_LENGTH}).encode())

    assert stream.message["status"] == "complete"


async def test_payout_of_another_partner_is_not_found(read_reply):
    payout = await run_with_database(lambda: PayoutFactory(partner=PartnerFactory()))

    stream = await read_reply({"text": QUESTION, "context": {"payoutId": str(payout.id)}})

    assert stream.error == (404, None, "not_found")


async def test_questions_over_the_rate_limit_are_refused(read_reply, settings):
    settings.ASSISTANT_MESSAGES_PER_MINUTE = 1
    await read_reply(QUESTION)

    assert (await read_reply(QUESTION)).error == (429, None, "throttled")


async def test_retry_replays_complete_reply(read_reply, committed_partner):
    first_stream = await read_reply(QUESTION, "key")

    second_stream = await read_reply(QUESTION, "key")

    assert second_stream.message == first_stream.message
    assert second_stream.text == first_stream.text
    assert len(await fetch_rows(committed_partner)) == 2


async def test_concurrent_retries_store_one_exchange(read_reply, committed_partner):
    await asyncio.gather(*(read_reply(QUESTION, "key") for _ in range(5)))

    assert len(await fetch_rows(committed_partner)) == 2


async def test_disconnect_stores_partial_reply(stalled_stream, committed_partner):
    await stalled_stream.disconnect()

    assert (await fetch_rows(committed_partner))[0] == ("assistant", "partial", OPENING_TEXT)


async def test_disconnect_closes_model_request(stalled_stream, fake_model):
    assert fake_model.open_stream_count == 1

    await stalled_stream.disconnect()

    async with asyncio.timeout(TIMEOUT_SECONDS):
        while fake_model.open_stream_count:
            await asyncio.sleep(0.01)


async def test_waiting_on_model_holds_no_database_connection(stalled_stream):
    statistics = connection.pool.get_stats()

    # The test's own thread holds the connection that its fixtures used.
    assert statistics["pool_size"] - statistics["pool_available"] <= 1


async def test_retry_replaces_partial_reply(
    stalled_stream, read_reply, committed_partner, settings
):
    await stalled_stream.disconnect()
    settings.ASSISTANT_MODEL = Scenario.NORMAL

    stream = await read_reply(QUESTION, "key")

    assert await fetch_rows(committed_partner) == [
        ("assistant", "complete", stream.text),
        ("user", "complete", QUESTION),
    ]


async def test_abandoned_stream_does_not_overwrite_its_retry(
    stalled_stream, read_reply, committed_partner, settings
):
    settings.ASSISTANT_MODEL = Scenario.NORMAL
    stream = await read_reply(QUESTION, "key")

    await stalled_stream.disconnect()

    assert (await fetch_rows(committed_partner))[0] == ("assistant", "complete", stream.text)


async def test_chat_cleared_mid_stream_stays_empty(stalled_stream, committed_partner):
    await run_with_database(clear_messages, partner=committed_partner)

    await stalled_stream.disconnect()

    assert await fetch_rows(committed_partner) == []


async def test_comments_keep_idle_stream_alive(open_stream, fake_model, settings, monkeypatch):
    monkeypatch.setattr(consumers, "KEEP_ALIVE_INTERVAL_SECONDS", 0.01)
    settings.ASSISTANT_MODEL = Scenario.STALL
    stream = await open_stream(QUESTION)

    for _ in range(3):
        await stream.read_chunk()
    await stream.disconnect()

    assert stream.chunks == [": keep-alive\n\n"] * 3
