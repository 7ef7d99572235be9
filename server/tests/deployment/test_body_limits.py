import http.client

import pytest

from tests.helpers import read_error


@pytest.mark.parametrize("is_chunked", [False, True])
def test_oversized_body_is_refused(api, is_chunked):
    body = b" " * (1024 * 1024 + 1)

    response = api.client.post("/auth/login", content=iter([body]) if is_chunked else body)

    assert read_error(response) == (413, "request_too_large")


def test_anonymous_upload_is_refused_before_its_body_is_sent(api, account):
    prop = account.create_production().create_prop()
    connection = http.client.HTTPConnection("127.0.0.1", api.client.base_url.port, timeout=60)
    headers = {"Content-Type": "multipart/form-data; boundary=x", "Content-Length": "20000000"}

    connection.request("POST", f"/props/{prop['id']}/photos", headers=headers)

    assert connection.getresponse().status == 401
    connection.close()
