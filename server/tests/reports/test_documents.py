"""The document routes and tasks. Tasks run in the test's thread, without a broker."""

import pytest

from pullsheet.reports import queries, service, tasks
from tests.helpers import read_error, read_json
from tests.reports.pdf import count_images, decode_qr_codes, read_text


@pytest.fixture(autouse=True)
def stub_task_queue(monkeypatch):
    monkeypatch.setattr(service, "enqueue_task", lambda *_: True)


def request_document(production, kind="pull_list", **options):
    return production.admin.post(f"{production.path}/documents", json={"kind": kind, **options})


def run_job(production, kind="pull_list", **options):
    """Request and render a document, and return the URL path of its job."""
    job_id = read_json(request_document(production, kind, **options))["id"]
    tasks.render_document(job_id)
    return f"/documents/{job_id}"


def download_document(production, kind="pull_list", **options):
    response = production.admin.get(f"{run_job(production, kind, **options)}/file")
    assert response.headers["content-type"] == "application/pdf"
    return response.content


def create_edited_prop(production, name, **changes):
    return read_json(production.admin.edit_prop(production.create_prop(name=name), **changes))


def test_finished_job_reports_its_progress_and_prop_count(production):
    production.create_prop()

    job = read_json(production.admin.get(run_job(production)))

    assert (job["status"], job["progress"], job["propCount"]) == ("done", 100, 1)


def test_document_shows_the_uploaded_photo(production):
    production.create_photo(production.create_prop())

    assert count_images(download_document(production)) == 1


def test_label_holds_the_id_of_its_prop(production):
    prop = production.create_prop()

    codes = decode_qr_codes(download_document(production, "labels"))

    assert list(codes) == [f"pullsheet://props/{prop['id']}"]


@pytest.mark.parametrize(
    ("kind", "expected_names"),
    [
        ("pull_list", ["Anvil", "Clock"]),
        ("labels", ["Anvil", "Clock"]),
        ("return_sheet", ["Anvil", "Bench", "Clock", "Drum"]),
        ("loss_report", ["Clock", "Drum"]),
    ],
)
def test_kind_decides_which_props_are_listed(production, kind, expected_names):
    production.create_prop(name="Anvil")
    create_edited_prop(production, "Bench", status="returned")
    create_edited_prop(production, "Clock", status="missing")
    create_edited_prop(production, "Drum", status="returned", isDamaged=True)

    text = read_text(download_document(production, kind))

    assert [name for name in ["Anvil", "Bench", "Clock", "Drum"] if name in text] == expected_names


@pytest.mark.parametrize("entity", ["warehouse", "decor", "actor"])
def test_scope_lists_only_its_props(production, entity):
    scope = {f"{entity}Id": getattr(production, f"create_{entity}")()["id"]}
    production.create_prop(name="Anvil", **scope)
    production.create_prop(name="Bench")

    text = read_text(download_document(production, **scope))

    assert "Anvil" in text
    assert "Bench" not in text


def test_selection_includes_a_returned_prop(production):
    prop = create_edited_prop(production, "Bench", status="returned")

    assert "Bench" in read_text(download_document(production, propIds=[prop["id"]]))


def test_selection_cannot_reach_another_production(production, other_production):
    prop_ids = [production.create_prop()["id"], other_production.create_prop(name="Secret")["id"]]

    assert "Secret" not in read_text(download_document(production, propIds=prop_ids))


def test_loss_report_names_the_latest_member_who_marked_a_prop(production, manager, member):
    prop = production.create_prop()
    read_json(manager.edit_prop(prop, minute=1, status="missing"))
    read_json(manager.edit_prop(prop, minute=2, status="pulled"))
    read_json(member.edit_prop(prop, minute=3, status="missing"))
    read_json(manager.edit_prop(prop, minute=4, isDamaged=True))

    text = read_text(download_document(production, "loss_report", region="GB"))

    assert "Missing Marked by Set Dresser on 1 Mar 2025, 09:03" in text
    assert "Damaged Marked by Prop Master on 1 Mar 2025, 09:04" in text


def test_empty_document_is_refused(production):
    production.create_prop()

    assert read_error(request_document(production, "loss_report")) == (422, "no_props")


def test_document_past_the_prop_limit_is_refused(production, monkeypatch):
    monkeypatch.setattr(queries, "MAX_DOCUMENT_PROP_COUNT", 1)
    production.create_prop()
    production.create_prop()

    assert read_error(request_document(production)) == (422, "too_many_props")


def test_jobs_past_the_rate_limit_are_refused(production, monkeypatch):
    monkeypatch.setattr(service, "MAX_JOB_COUNT", 1)
    production.create_prop()
    read_json(request_document(production))

    assert read_error(request_document(production)) == (429, "rate_limited")


@pytest.mark.parametrize(
    "options",
    [
        {"timeZone": "Mars/Olympus"},
        {"language": "xx"},
        {"region": "gb"},
        {"startPosition": 0},
        {"startPosition": 22, "labelStock": "l7160"},
        {"propIds": [], "decorId": "00000000-0000-0000-0000-000000000000"},
    ],
)
def test_invalid_option_is_refused(production, options):
    assert read_error(request_document(production, **options)) == (422, "invalid_input")


def test_unreachable_queue_gives_an_error_and_leaves_no_job(production, monkeypatch, execute_sql):
    monkeypatch.setattr(service, "enqueue_task", lambda *_: False)
    production.create_prop()

    assert read_error(request_document(production)) == (503, "queue_unavailable")
    assert not execute_sql("SELECT FROM document_jobs WHERE production_id = $1", production.id)


def test_file_of_a_queued_job_is_not_ready(production):
    production.create_prop()
    job = read_json(request_document(production))

    response = production.admin.get(f"/documents/{job['id']}/file")

    assert read_error(response) == (409, "document_not_ready")


def test_job_fails_when_its_props_were_deleted_before_rendering(production):
    prop = production.create_prop()
    job = read_json(request_document(production))
    production.delete_props(prop)

    tasks.render_document(job["id"])

    assert read_json(production.admin.get(f"/documents/{job['id']}"))["status"] == "failed"


def test_document_is_deleted_with_its_production(production, execute_sql):
    production.create_prop()
    run_job(production)

    production.admin.delete(production.path)

    assert not execute_sql("SELECT FROM document_jobs WHERE production_id = $1", production.id)


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(59, 200), (61, 404)])
def test_document_expires_after_an_hour(production, execute_sql, age_minutes, expected_status):
    production.create_prop()
    job_path = run_job(production)
    execute_sql(
        "UPDATE document_jobs SET created_at = now() - make_interval(mins => $2)"
        " WHERE production_id = $1",
        production.id,
        age_minutes,
    )

    tasks.delete_expired_documents()

    assert production.admin.get(f"{job_path}/file").status_code == expected_status
