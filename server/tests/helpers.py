"""Clients and builders that go through the HTTP API."""

from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta
from functools import partialmethod
from io import BytesIO
from uuid import uuid4

from PIL import Image

from pullsheet.schemas import format_timestamp

PASSWORD = "correct horse battery"
START_TIME = datetime(2025, 3, 1, 9, tzinfo=UTC)


def generate_id():
    return str(uuid4())


def build_timestamp(minute):
    """Return the time `minute` minutes after START_TIME, the default creation time of a prop."""
    return format_timestamp(START_TIME + timedelta(minutes=minute))


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def create_jpeg(size=(80, 60), color="teal"):
    return encode_image(Image.new("RGB", size, color))


def read_json(response):
    """Return the body of a response that must have succeeded."""
    assert response.is_success, response.text
    return response.json()


def read_error(response):
    return response.status_code, response.json().get("code")


def run_concurrently(*functions):
    with ThreadPoolExecutor(len(functions)) as executor:
        futures = [executor.submit(function) for function in functions]
        return [future.result() for future in futures]


class ApiUser:
    """Sends requests with the token of one user."""

    def __init__(self, client, user_id, email, token):
        self.client = client
        self.id = user_id
        self.email = email
        self.token = token

    def request(self, method, path, headers=None, **options):
        headers = {"Authorization": f"Bearer {self.token}", **(headers or {})}
        return self.client.request(method, path, headers=headers, **options)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")

    def join_production(self, invite_code):
        return self.post("/productions/join", json={"code": invite_code})

    def remove_member(self, production, user):
        return self.delete(f"{production.path}/members/{user.id}")

    def set_role(self, production, user, role):
        return self.patch(f"{production.path}/members/{user.id}", json={"role": role})

    def delete_account(self, password=PASSWORD):
        return self.post("/me/delete", json={"password": password})

    def edit_prop(self, prop, minute=1, **fields):
        body = {"updatedAt": build_timestamp(minute), **fields}
        return self.patch(f"/props/{prop['id']}", json=body)

    def upload_photo(self, prop, content=None, **fields):
        file = ("photo.jpg", create_jpeg() if content is None else content, "image/jpeg")
        return self.post(f"/props/{prop['id']}/photos", data=fields, files={"file": file})


class ApiProduction:
    """A new production. Requests are sent as its Admin unless `user` is given."""

    def __init__(self, admin, name="Night Shift"):
        production = read_json(admin.post("/productions", json={"name": name}))
        self.admin = admin
        self.id = production["id"]
        self.invite_code = production["inviteCode"]
        self.path = f"/productions/{self.id}"

    def post(self, path, user=None, **fields):
        return (user or self.admin).post(path, json={"productionId": self.id, **fields})

    def read_list(self, path, **parameters):
        return read_json(self.admin.get(path, params={"productionId": self.id, **parameters}))

    def create_warehouse(self, **fields):
        fields = {"name": "Stage B", "colorIndex": 3, "iconIndex": 7, **fields}
        return read_json(self.post("/warehouses", **fields))

    def create_actor(self, name="Detective"):
        return read_json(self.post("/actors", name=name))

    def create_decor(self, name="Kitchen"):
        return read_json(self.post("/decors", name=name))

    def create_prop(self, user=None, **fields):
        return read_json(self.post("/props", user, **{"updatedAt": build_timestamp(0), **fields}))

    def create_photo(self, prop, user=None, content=None):
        return read_json((user or self.admin).upload_photo(prop, content))

    def get_prop(self, prop):
        return read_json(self.admin.get(f"/props/{prop['id']}"))

    def list_props(self):
        return self.read_list("/props")["items"]

    def list_events(self, prop):
        return read_json(self.admin.get(f"/props/{prop['id']}/events"))

    def edit_props(self, *edits, minute=1, operation_id=None):
        return self.post(
            "/props/bulk-edit",
            operationId=operation_id or generate_id(),
            updatedAt=build_timestamp(minute),
            edits=edits,
        )

    def delete_props(self, *props, user=None):
        return self.post("/props/bulk-delete", user, propIds=[prop["id"] for prop in props])

    def poll(self, user=None, **parameters):
        return (user or self.admin).get(f"{self.path}/changes", params=parameters)

    def read_page(self, **parameters):
        return read_json(self.poll(**parameters))

    def get_cursor(self):
        return self.read_page()["cursor"]
