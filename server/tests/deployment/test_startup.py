import pytest

from pullsheet.settings import Settings
from tests.deployment.processes import wait_until


@pytest.mark.parametrize("secret_key", ["", "changeme", "ab" * 32])
def test_api_refuses_to_start_with_a_weak_secret_key(deployment, secret_key):
    api = deployment.start_api(SECRET_KEY=secret_key)

    wait_until(lambda: not api.is_running())

    assert "secret_key" in api.read_log()


def test_redis_url_gets_the_default_port(settings):
    assert Settings(redis_url="redis://localhost").redis_url == "redis://localhost:6379/0"


@pytest.mark.parametrize("method", ["GET", "HEAD"])
def test_health_route_returns_200(api, method):
    assert api.client.request(method, "/health").status_code == 200


def test_migrations_from_an_empty_database_match_the_models(deployment):
    assert "No new upgrade operations detected" in deployment.run_script("alembic check")
