import pytest

from apps.toolkit.images import build_image_url, encode_logo
from apps.toolkit.tests.factories import WhiteLabelRequestFactory
from apps.toolkit.tests.images import create_upload


@pytest.fixture
def logo(partner):
    return WhiteLabelRequestFactory(partner=partner, logo=encode_logo(create_upload())).logo


def test_file_storage_url_starts_with_public_url(logo, settings):
    settings.PUBLIC_URL = "https://partners.example"

    assert build_image_url(logo) == f"https://partners.example/media/{logo.name}"


def test_storage_with_own_url_keeps_it(logo, settings):
    settings.MEDIA_URL = "https://cdn.example/"

    assert build_image_url(logo) == f"https://cdn.example/{logo.name}"


def test_image_is_served_without_a_token(logo, client):
    response = client.get(build_image_url(logo))

    with logo.open() as file:
        assert (response["Content-Type"], response.content) == ("image/png", file.read())


@pytest.mark.parametrize("name", ["0" * 32 + ".png", "notes.txt", "../notes.txt"])
def test_other_paths_are_not_found(logo, client, tmp_path, name):
    (tmp_path / "notes.txt").write_text("private")
    (tmp_path / "toolkit" / "notes.txt").write_text("private")

    assert client.get(f"/media/toolkit/{name}").status_code == 404
