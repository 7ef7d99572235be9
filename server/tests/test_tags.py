import pytest

from tests.helpers import read_error, read_json


@pytest.fixture(params=["actor", "decor"])
def kind(request):
    return request.param


@pytest.fixture
def tag(production, kind):
    return read_json(production.post(f"/{kind}s", name="Detective"))


def test_repeated_create_adds_nothing(production, kind, tag):
    read_json(production.post(f"/{kind}s", id=tag["id"], name="Other"))

    assert production.read_list(f"/{kind}s") == [tag]


def test_rename_is_stored(admin, production, kind, tag):
    admin.patch(f"/{kind}s/{tag['id']}", json={"name": "Inspector"})

    assert production.read_list(f"/{kind}s") == [tag | {"name": "Inspector"}]


def test_r9_removal_clears_the_link_and_keeps_the_prop(admin, production, kind, tag):
    prop = production.create_prop(**{f"{kind}Id": tag["id"]})

    admin.delete(f"/{kind}s/{tag['id']}")

    assert production.list_props() == [prop | {f"{kind}Id": None}]


def test_r9_cleared_link_reaches_the_feed(admin, production, kind, tag):
    production.create_prop(**{f"{kind}Id": tag["id"]})
    cursor = production.get_cursor()

    admin.delete(f"/{kind}s/{tag['id']}")

    page = production.read_page(cursor=cursor)
    assert [prop[f"{kind}Id"] for prop in page["props"]] == [None]
    assert page[f"{kind}s"] == []


def test_repeated_removal_succeeds(admin, kind, tag):
    admin.delete(f"/{kind}s/{tag['id']}")

    assert admin.delete(f"/{kind}s/{tag['id']}").status_code == 204


def test_removed_tag_is_not_recreated(admin, production, kind, tag):
    admin.delete(f"/{kind}s/{tag['id']}")

    assert read_error(production.post(f"/{kind}s", id=tag["id"], name="Again")) == (404, "deleted")
