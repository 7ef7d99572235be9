import pytest


@pytest.mark.parametrize("path", ["/me", "/productions", "/unknown"])
def test_json_response_is_not_stored_by_caches(account, path):
    assert account.get(path).headers["Cache-Control"] == "no-store"


def test_photo_keeps_its_own_cache_policy(account, photo):
    assert "immutable" in account.get(f"/photos/{photo['id']}").headers["Cache-Control"]


def test_cross_origin_requests_are_not_allowed_by_default(api):
    response = api.client.get("/health", headers={"Origin": "https://other.example.com"})

    assert "Access-Control-Allow-Origin" not in response.headers


def test_json_is_compressed(api):
    assert api.client.get("/openapi.json").headers["Content-Encoding"] == "gzip"


def test_photo_is_not_compressed(account, photo):
    response = account.get(f"/photos/{photo['id']}")

    assert response.status_code == 200
    assert "Content-Encoding" not in response.headers
