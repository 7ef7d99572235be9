from tests.helpers import read_json


def test_token_works_on_another_api_process(account, second_api):
    account.client = second_api.client

    assert read_json(account.get("/me")) == account.user


def test_photo_is_served_by_another_api_process(account, photo, second_api):
    account.client = second_api.client

    assert len(account.get(f"/photos/{photo['id']}").content) == photo["bytes"]
