from uuid import UUID

import pytest

from tests.helpers import read_error


@pytest.fixture
def notified_production_ids(client, monkeypatch):
    production_ids = []
    monkeypatch.setattr(client.app.state.database, "revision_listeners", [production_ids.append])
    return production_ids


def test_committed_write_notifies_the_listener_once(production, notified_production_ids):
    production.create_prop()

    assert notified_production_ids == [UUID(production.id)]


def test_refused_write_does_not_notify_the_listener(production, member, notified_production_ids):
    response = production.post("/actors", member, name="Detective")

    assert read_error(response) == (403, "forbidden")
    assert notified_production_ids == []
