"""Accounts that sign up through the HTTP API of a running process."""

import secrets

from tests.helpers import PASSWORD, ApiProduction, ApiUser, read_json


class Account(ApiUser):
    def __init__(self, api, authentication):
        self.user = authentication["user"]
        super().__init__(api.client, self.user["id"], self.user["email"], authentication["token"])

    def create_production(self, *members):
        production = ApiProduction(self)
        for member in members:
            read_json(member.join_production(production.invite_code))
        return production

    def start_session(self, api):
        return Account(api, read_json(log_in(api, self.email)))


def generate_email():
    return f"{secrets.token_hex(8)}@example.com"


def sign_up(api, **fields):
    body = {"email": generate_email(), "password": PASSWORD, "displayName": "Dresser", **fields}
    return api.client.post("/auth/signup", json=body)


def create_account(api, **fields):
    return Account(api, read_json(sign_up(api, **fields)))


def log_in(api, email, password=PASSWORD, address="127.0.0.1"):
    """`address` is the client address that a proxy on this host would report."""
    body = {"email": email, "password": password}
    return api.client.post("/auth/login", json=body, headers={"X-Forwarded-For": address})
