import pytest


def test_page_links_to_the_app_with_the_normalized_code(api):
    assert 'href="pullsheet://join/ABCDEFGH"' in api.client.get("/join/abcd-efgh").text


def test_page_does_not_reveal_the_production(api, account):
    production = account.create_production()

    page = api.client.get(f"/join/{production.invite_code}").text

    assert page.replace(production.invite_code, "ABCDEFGH") == api.client.get("/join/ABCDEFGH").text


def test_malformed_code_is_explained(api):
    response = api.client.get("/join/<script>")

    assert response.status_code == 404
    assert "This link is incomplete" in response.text


def test_malformed_code_is_not_echoed(api):
    assert "<script" not in api.client.get("/join/<script>").text


@pytest.mark.parametrize(
    ("accept_language", "expected_title"),
    [
        ("fr-CA,fr;q=0.9,en;q=0.8", "Rejoignez votre équipe"),
        ("ja, de-AT;q=0.5", "Tritt deiner Crew bei"),
        ("ES", "Únete a tu equipo"),
        ("ja", "Join your crew"),
        ("", "Join your crew"),
    ],
)
def test_page_is_in_the_preferred_language(api, accept_language, expected_title):
    response = api.client.get("/join/ABCDEFGH", headers={"Accept-Language": accept_language})

    assert f"<h1>{expected_title}</h1>" in response.text
