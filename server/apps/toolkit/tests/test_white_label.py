import pytest
from PIL import ExifTags, Image

from apps.toolkit.models import WhiteLabelRequest
from apps.toolkit.tests.factories import AppTemplateFactory, WhiteLabelRequestFactory
from apps.toolkit.tests.images import create_image_bytes, create_upload
from tests.clients import get_error

FIVE_MEGABYTES = 5 * 1024 * 1024


@pytest.fixture(autouse=True)
def template(db):
    return AppTemplateFactory(id="pulse")


def post_request(api, headers=None, **changes):
    body = {"appTemplateId": "pulse", "appName": "Amara Trades", "markupPct": "1.5"}
    return api.post("/whitelabel", body | changes, format="multipart", headers=headers)


def post_logo(api, content, name="logo.png"):
    return post_request(api, logo=create_upload(content, name))


def open_stored_logo():
    return Image.open(WhiteLabelRequest.objects.get().logo.path)


def test_catalogue_lists_offered_templates_by_position(api):
    AppTemplateFactory(id="atlas", position=1)
    AppTemplateFactory(id="retired", is_offered=False)

    results = api.get("/whitelabel/templates").json()["results"]

    assert [template["id"] for template in results] == ["pulse", "atlas"]


def test_request_without_logo_is_listed_as_submitted(api):
    created = post_request(api).json()

    assert api.get("/whitelabel").json()["results"] == [created]
    assert (created["status"], created["markupPct"], created["logoUrl"]) == (
        "submitted",
        "1.50",
        None,
    )


@pytest.mark.parametrize(
    ("field", "valid_value", "invalid_value"),
    [
        ("markupPct", "0", "-0.01"),
        ("markupPct", "5.00", "5.01"),
        ("markupPct", "2.55", "2.555"),
        ("appName", "a", " "),
        ("appName", "a" * 30, "a" * 31),
    ],
)
def test_field_boundary(api, field, valid_value, invalid_value):
    assert post_request(api, **{field: valid_value}).status_code == 201
    assert get_error(post_request(api, **{field: invalid_value}))[:2] == (422, field)


def test_withdrawn_template_is_refused(api):
    AppTemplateFactory(id="retired", is_offered=False)

    response = post_request(api, appTemplateId="retired")

    assert get_error(response) == (422, "appTemplateId", "template_unavailable")


def test_21st_open_request_is_refused(api, partner, template):
    WhiteLabelRequestFactory.create_batch(19, partner=partner, app_template=template)

    assert post_request(api).status_code == 201
    assert get_error(post_request(api)) == (422, None, "too_many_open_requests")


def test_retry_stores_one_row_and_one_logo(api, tmp_path):
    for _ in range(2):
        post_request(api, {"Idempotency-Key": "key"}, logo=create_upload())

    assert WhiteLabelRequest.objects.count() == 1
    assert len(list(tmp_path.rglob("*.png"))) == 1


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_logo_format_is_detected_from_bytes_and_stored_as_png(api, image_format):
    post_logo(api, create_image_bytes(image_format=image_format), name="photo.heic")

    with open_stored_logo() as logo:
        assert logo.format == "PNG"


@pytest.mark.parametrize(
    "content",
    [b"<svg/>", create_image_bytes(image_format="GIF"), create_image_bytes()[:45]],
    ids=["svg", "gif", "truncated"],
)
def test_unreadable_logo_is_refused(api, content):
    assert get_error(post_logo(api, content)) == (422, "logo", "image_unreadable")


def test_logo_may_be_5_megabytes_and_no_more(api):
    content = create_image_bytes().ljust(FIVE_MEGABYTES, b"\0")

    assert post_logo(api, content).status_code == 201
    assert get_error(post_logo(api, content + b"\0")) == (422, "logo", "image_too_large")


def test_logo_may_have_25_megapixels_and_no_more(api):
    assert post_logo(api, create_image_bytes((5000, 5000), mode="1")).status_code == 201
    assert get_error(post_logo(api, create_image_bytes((5000, 5001), mode="1"))) == (
        422,
        "logo",
        "image_too_many_pixels",
    )


def test_logo_above_the_pillow_limit_gets_the_same_error(api):
    response = post_logo(api, create_image_bytes((14000, 14000), mode="1"))

    assert get_error(response) == (422, "logo", "image_too_many_pixels")


def test_logo_is_rotated_scaled_and_stripped_of_metadata(api):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Artist] = "Amara"

    post_logo(api, create_image_bytes((2048, 1024), "JPEG", exif=exif))

    with open_stored_logo() as logo:
        assert (logo.size, logo.info, dict(logo.getexif())) == ((512, 1024), {}, {})
