import pytest

from tests.deployment.accounts import create_account
from tests.deployment.processes import wait_until
from tests.deployment.sockets import (
    CONNECT_ERROR_PACKET,
    REVISION_CHANGED_PACKET,
    open_socket,
    open_subscription,
)


@pytest.fixture(scope="module")
def owner(api):
    return create_account(api)


def publish_change(api, production):
    """Change `production` and return once `api` has delivered the event."""
    with open_subscription(api, production.admin, production) as socket:
        production.create_prop()
        socket.receive_packet()


def create_idle_production(api, owner, member):
    """Return a production with `member` in it and no event still to be delivered."""
    production = owner.create_production(member)
    # Events are delivered in order, so a later one proves that the earlier ones are done.
    publish_change(api, owner.create_production())
    return production


def test_member_receives_an_event_without_data(api, owner, account):
    production = owner.create_production(account)

    with open_subscription(api, account, production) as socket:
        production.create_prop()

        assert socket.receive_packet() == REVISION_CHANGED_PACKET


def test_event_reaches_a_socket_on_another_process(second_api, owner, account):
    production = owner.create_production(account)

    with open_subscription(second_api, account, production) as socket:
        # A process subscribes to Redis in the background when its first socket connects.
        wait_until(lambda: production.create_prop() and socket.has_pending_packet())
        production.create_prop()

        assert socket.receive_packet() == REVISION_CHANGED_PACKET


def test_non_member_cannot_subscribe(api, owner, account):
    with open_subscription(api, account, owner.create_production()) as socket:
        assert socket.reply_type == CONNECT_ERROR_PACKET


def test_revoked_session_cannot_subscribe(api, owner, account):
    production = owner.create_production(account)
    account.post("/auth/logout")

    with open_subscription(api, account, production) as socket:
        assert socket.reply_type == CONNECT_ERROR_PACKET


@pytest.mark.parametrize(
    "auth", [{}, {"token": 1}, {"token": "x", "productionId": "0" * 32}], ids=str
)
def test_invalid_credentials_cannot_subscribe(api, auth):
    with open_socket(api, auth) as socket:
        assert socket.reply_type == CONNECT_ERROR_PACKET


def test_change_in_another_production_sends_no_event(api, owner, account):
    production = create_idle_production(api, owner, account)

    with open_subscription(api, account, production) as socket:
        publish_change(api, owner.create_production(account))

        assert not socket.has_pending_packet()


def test_removed_member_stops_receiving(api, owner, account):
    production = create_idle_production(api, owner, account)

    with open_subscription(api, account, production) as socket:
        owner.remove_member(production, account)
        publish_change(api, production)

        assert not socket.has_pending_packet()


def test_signed_out_member_stops_receiving(api, owner, account):
    production = create_idle_production(api, owner, account)

    with open_subscription(api, account, production) as socket:
        account.post("/auth/logout")
        publish_change(api, production)

        assert not socket.has_pending_packet()
