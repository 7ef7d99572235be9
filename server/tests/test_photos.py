from io import BytesIO

import pytest
from PIL import Image

from tests.helpers import (
    build_timestamp,
    create_jpeg,
    encode_image,
    generate_id,
    read_error,
    read_json,
    run_concurrently,
)

NOISY_IMAGE = Image.effect_noise((320, 240), 64).convert("RGB")
HEIC_HEADER = b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic"


def test_stored_photo_is_served_as_described(production, member, prop):
    photo = production.create_photo(prop, member, create_jpeg((800, 600)))

    response = member.get(f"/photos/{photo['id']}")

    assert response.headers["Content-Type"] == "image/jpeg"
    assert (photo["width"], photo["height"], photo["bytes"]) == (800, 600, len(response.content))


def test_photo_is_cached_privately(admin, production, prop):
    response = admin.get(f"/photos/{production.create_photo(prop)['id']}")

    assert response.headers["Cache-Control"] == "private, max-age=31536000, immutable"


def test_thumbnail_is_served_on_request(admin, production, prop):
    photo = production.create_photo(prop, content=create_jpeg((800, 600)))

    response = admin.get(f"/photos/{photo['id']}", params={"size": "thumbnail"})

    assert Image.open(BytesIO(response.content)).size == (512, 384)


def test_photos_are_ordered_by_capture_time(admin, production, prop):
    later_photo = read_json(admin.upload_photo(prop, createdAt=build_timestamp(2)))
    earlier_photo = read_json(admin.upload_photo(prop, createdAt=build_timestamp(1)))

    assert production.get_prop(prop)["photos"] == [earlier_photo, later_photo]


def test_concurrent_repeats_store_one_photo(admin, production, prop, list_new_files):
    photo_id = generate_id()

    photos = run_concurrently(*[lambda: read_json(admin.upload_photo(prop, id=photo_id))] * 3)

    assert photos == production.get_prop(prop)["photos"] * 3
    assert len(list_new_files()) == 2


def test_id_of_a_photo_of_another_prop_is_refused(admin, production, prop):
    photo = production.create_photo(production.create_prop())

    assert read_error(admin.upload_photo(prop, id=photo["id"])) == (403, "foreign_id")


def test_upload_for_a_deleted_prop_reports_the_deletion(admin, production, prop):
    production.delete_props(prop)

    assert read_error(admin.upload_photo(prop)) == (404, "deleted")


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"", "invalid_image", id="empty"),
        pytest.param(b"<svg></svg>", "invalid_image", id="text"),
        pytest.param(encode_image(NOISY_IMAGE, "GIF"), "invalid_image", id="GIF"),
        pytest.param(encode_image(NOISY_IMAGE)[:-2000], "invalid_image", id="truncated JPEG"),
        pytest.param(encode_image(NOISY_IMAGE, "PNG")[:-2000], "invalid_image", id="truncated PNG"),
        pytest.param(
            encode_image(NOISY_IMAGE, "WEBP")[:-2000], "invalid_image", id="truncated WebP"
        ),
        pytest.param(HEIC_HEADER, "heic_not_supported", id="HEIC"),
        # The pixel data is truncated, so this error code proves that nothing was decoded.
        pytest.param(
            encode_image(Image.new("1", (8000, 7000)), "PNG")[:100], "too_many_pixels", id="56 MP"
        ),
    ],
)
def test_invalid_image_stores_nothing(
    admin, production, prop, list_new_files, content, expected_code
):
    response = admin.upload_photo(prop, content)

    assert read_error(response) == (422, expected_code)
    assert (production.get_prop(prop)["photos"], list_new_files()) == ([], set())


def test_form_without_a_file_is_refused(admin, prop):
    response = admin.post(f"/props/{prop['id']}/photos", data={"file": "text"})

    assert read_error(response) == (422, "invalid_input")


@pytest.mark.parametrize("content_type", ["multipart/form-data", "multipart/form-data; boundary=b"])
def test_malformed_form_is_refused(admin, prop, content_type):
    response = admin.post(
        f"/props/{prop['id']}/photos", content=b"no parts", headers={"Content-Type": content_type}
    )

    assert read_error(response) == (400, "malformed_request")


def test_photo_may_exceed_the_limit_of_json_requests(admin, prop, settings):
    content = create_jpeg() + bytes(2 * settings.max_request_bytes)

    assert admin.upload_photo(prop, content).status_code == 200


def test_photo_past_the_byte_limit_is_refused(admin, prop, settings):
    content = create_jpeg() + bytes(settings.max_photo_bytes + 10_000)

    assert read_error(admin.upload_photo(prop, content)) == (413, "request_too_large")


@pytest.mark.parametrize(("is_signed_in", "expected_status"), [(False, 401), (True, 403)])
def test_unauthorized_upload_is_not_read(client, outsider, prop, is_signed_in, expected_status):
    chunks = iter([b"--boundary--"])

    response = (outsider if is_signed_in else client).post(
        f"/props/{prop['id']}/photos",
        content=(chunk for chunk in chunks),
        headers={"Content-Type": "multipart/form-data; boundary=boundary"},
    )

    assert (response.status_code, list(chunks)) == (expected_status, [b"--boundary--"])


def test_r4_uploader_deletes_own_photo(production, member, prop):
    production.create_photo(prop)
    photo = production.create_photo(prop, member)

    member.delete(f"/photos/{photo['id']}")

    assert read_error(member.get(f"/photos/{photo['id']}")) == (404, "deleted")


def test_deletion_removes_only_the_files_of_that_photo(production, member, prop, list_new_files):
    production.create_photo(prop)
    expected_files = list_new_files()
    photo = production.create_photo(prop, member)

    member.delete(f"/photos/{photo['id']}")

    assert list_new_files() == expected_files


def test_r4_member_cannot_delete_photo_of_another_user(production, member):
    prop = production.create_prop(member)
    photo, _ = production.create_photo(prop), production.create_photo(prop)

    assert read_error(member.delete(f"/photos/{photo['id']}")) == (403, "forbidden")


def test_r4_last_photo_cannot_be_deleted(admin, production, prop):
    photo = production.create_photo(prop)

    assert read_error(admin.delete(f"/photos/{photo['id']}")) == (409, "last_photo")


def test_r4_concurrent_deletions_keep_one_photo(admin, production, prop):
    paths = [f"/photos/{production.create_photo(prop)['id']}" for _ in range(2)]

    run_concurrently(lambda: admin.delete(paths[0]), lambda: admin.delete(paths[1]))

    assert len(production.get_prop(prop)["photos"]) == 1


def test_photo_changes_are_in_the_history(admin, production, prop):
    photo, _ = production.create_photo(prop), production.create_photo(prop)

    admin.delete(f"/photos/{photo['id']}")

    event_types = [event["type"] for event in production.list_events(prop)]
    assert event_types == ["created", "photo_added", "photo_added", "photo_deleted"]


def test_deleting_a_photo_of_a_deleted_prop_succeeds(admin, production, prop):
    photo = production.create_photo(prop)
    production.delete_props(prop)

    assert admin.delete(f"/photos/{photo['id']}").status_code == 204


def test_deleted_photo_is_not_recreated(admin, production, prop, list_new_files):
    photo, _ = production.create_photo(prop), production.create_photo(prop)
    admin.delete(f"/photos/{photo['id']}")

    assert read_error(admin.upload_photo(prop, id=photo["id"])) == (404, "deleted")
    assert len(list_new_files()) == 2
