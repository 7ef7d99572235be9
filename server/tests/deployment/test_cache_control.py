import pytest


@pytest.mark.parametrize("path", ["/me", "/productions", "/unknown"])
def test_json_response_is_not_stored_by_caches(account, path):
    assert account.get(path).headers["Cache-Control"] == "no-store"


def test_photo_keeps_its_own_cache_policy(account):
    photo = account.upload_photo(account.create_production().create_prop()).json()

    assert "immutable" in account.get(f"/photos/{photo['id']}").headers["Cache-Control"]
