import pytest

from pullsheet.props.schemas import Prop
from tests.helpers import build_timestamp, generate_id, read_error, read_json, run_concurrently


def summarize_events(production, prop):
    """Return the history after the `created` event."""
    return [(item["type"], item["from"], item["to"]) for item in production.list_events(prop)[1:]]


def test_new_prop_is_pulled_at_the_capture_time(production, member):
    prop = production.create_prop(member, updatedAt=build_timestamp(5))

    assert (prop["status"], prop["createdAt"]) == ("pulled", build_timestamp(5))


def test_creation_is_the_first_event(production, member):
    [event] = production.list_events(production.create_prop(member))

    assert (event["type"], event["userId"], event["at"]) == (
        "created",
        member.id,
        build_timestamp(0),
    )


def test_concurrent_repeats_create_one_prop(production):
    prop_id = generate_id()

    props = run_concurrently(*[lambda: production.create_prop(id=prop_id)] * 4)

    assert props == production.list_props() * 4


def test_create_with_id_of_another_production_is_refused(production, other_production):
    response = production.post("/props", id=other_production.create_prop()["id"])

    assert read_error(response) == (403, "foreign_id")


def test_concurrent_captures_get_consecutive_serial_numbers(production, other_production):
    other_production.create_prop()

    props = run_concurrently(*[production.create_prop] * 8)

    assert sorted(prop["serialNumber"] for prop in props) == list(range(1, 9))


def test_serial_number_is_never_reused(production):
    production.delete_props(production.create_prop())

    assert production.create_prop()["serialNumber"] == 2


@pytest.mark.parametrize(
    ("old_status", "new_status"),
    [
        ("pulled", "returned"),
        ("pulled", "missing"),
        ("missing", "pulled"),
        ("missing", "returned"),
        ("returned", "pulled"),
    ],
)
def test_r1_allowed_transition_writes_an_event(production, member, old_status, new_status):
    prop = production.create_prop(status=old_status)

    assert read_json(member.edit_prop(prop, status=new_status))["status"] == new_status
    assert summarize_events(production, prop) == [("status", old_status, new_status)]


def test_r1_returned_prop_cannot_be_marked_missing(production, member):
    prop = production.create_prop(status="returned")

    response = member.edit_prop(prop, status="missing", note="Gone")

    assert read_error(response) == (409, "invalid_transition")
    assert production.get_prop(prop) == prop


def test_r1_return_records_when_the_user_acted(production, member):
    result = read_json(member.edit_prop(production.create_prop(), minute=7, status="returned"))

    assert result["returnedAt"] == build_timestamp(7)


def test_r1_new_pull_clears_returned_at(production, member):
    prop = production.create_prop(status="returned")

    assert read_json(member.edit_prop(prop, status="pulled"))["returnedAt"] is None


@pytest.mark.parametrize(
    ("fields", "expected_event"),
    [
        ({"note": "Chipped"}, ("note", "", "Chipped")),
        ({"currentLocation": "Prop truck"}, ("location", "", "Prop truck")),
        ({"isDamaged": True}, ("damage", "false", "true")),
    ],
)
def test_edit_is_recorded_in_the_history(production, member, prop, fields, expected_event):
    member.edit_prop(prop, **fields)

    assert summarize_events(production, prop) == [expected_event]


def test_warehouse_event_holds_the_names(production, member):
    prop = production.create_prop(warehouseId=production.create_warehouse()["id"])

    member.edit_prop(prop, warehouseId=production.create_warehouse(name="Annex")["id"])

    assert summarize_events(production, prop) == [("warehouse", "Stage B", "Annex")]


def test_edit_to_the_same_value_writes_no_event(production, member):
    prop = production.create_prop(note="Chipped")

    member.edit_prop(prop, note="Chipped", status="pulled")

    assert summarize_events(production, prop) == []


@pytest.mark.parametrize("amount", ["1250.50", "0.1", "0", "12.345", "999999999999.99", "10000"])
def test_replacement_value_is_exact(production, member, prop, amount):
    assert read_json(member.edit_prop(prop, replacementValue=amount))["replacementValue"] == amount


def test_edit_leaves_the_other_fields_as_they_were(production, member):
    prop = production.create_prop(
        name='Étagère "古" \\ 🎬',
        status="returned",
        decorId=production.create_decor()["id"],
        dueDate="2027-02-01",
        isDamaged=True,
        replacementValue="9.90",
    )

    member.edit_prop(prop, note="Wet")

    assert production.get_prop(prop) == prop | {"note": "Wet", "updatedAt": build_timestamp(1)}


def test_due_date_is_a_calendar_date(production):
    assert production.create_prop(dueDate="2027-02-01")["dueDate"] == "2027-02-01"


def test_null_clears_a_field(production, member):
    prop = production.create_prop(actorId=production.create_actor()["id"])

    assert read_json(member.edit_prop(prop, actorId=None))["actorId"] is None


def test_edit_skips_an_unknown_reference_and_applies_the_rest(production, member):
    prop = production.create_prop(warehouseId=production.create_warehouse()["id"])

    result = read_json(member.edit_prop(prop, warehouseId=generate_id(), name="Lamp"))

    assert (result["warehouseId"], result["name"]) == (prop["warehouseId"], "Lamp")


@pytest.mark.parametrize("kind", ["warehouse", "actor", "decor"])
def test_reference_to_another_production_is_refused(production, other_production, kind):
    foreign_id = getattr(other_production, f"create_{kind}")()["id"]

    response = production.post("/props", **{f"{kind}Id": foreign_id})

    assert read_error(response) == (403, "foreign_id")
    assert production.list_props() == []


def test_list_is_paged_by_serial_number(production):
    props = [production.create_prop() for _ in range(4)]

    first_page = production.read_list("/props", limit=2)
    last_page = production.read_list("/props", limit=2, cursor=first_page["nextCursor"])

    assert first_page["items"] + last_page["items"] == props
    assert last_page["nextCursor"] is None


def test_json_built_by_postgresql_matches_the_schema(production):
    name = 'Étagère "古" \\ 🎬\n</script>'
    prop = production.create_prop(
        name=name, status="returned", dueDate="2027-02-01", replacementValue="9.90"
    )
    photo = production.create_photo(prop)

    [item] = production.list_props()

    assert item == Prop.model_validate(item).model_dump(mode="json")
    assert (item["name"], item["photos"]) == (name, [photo])


def test_r3_member_deletes_own_props(production, member):
    production.delete_props(production.create_prop(member), user=member)

    assert production.list_props() == []


def test_r3_member_deletes_nothing_if_one_prop_is_not_theirs(production, member):
    props = [production.create_prop(member), production.create_prop()]

    response = production.delete_props(*props, user=member)

    assert read_error(response) == (403, "forbidden")
    assert production.list_props() == props


def test_deletion_skips_unknown_and_deleted_ids(production):
    deleted_prop, prop = production.create_prop(), production.create_prop()
    production.delete_props(deleted_prop)

    production.delete_props(deleted_prop, {"id": generate_id()}, prop, prop)

    assert production.list_props() == []


def test_prop_of_another_production_cannot_be_deleted(production, other_production):
    response = production.delete_props(other_production.create_prop())

    assert read_error(response) == (403, "foreign_id")


def test_deleted_prop_is_not_recreated(production, prop):
    production.delete_props(prop)

    assert read_error(production.post("/props", id=prop["id"])) == (404, "deleted")


def test_edit_of_a_deleted_prop_reports_the_deletion(production, member, prop):
    production.delete_props(prop)

    assert read_error(member.edit_prop(prop, note="Late")) == (404, "deleted")


def test_edit_of_an_unknown_prop_is_not_found(member):
    assert read_error(member.edit_prop({"id": generate_id()}, note="Late")) == (404, "not_found")


def test_edit_responds_with_the_stored_prop_and_its_photos(admin, production, prop):
    production.create_photo(prop)

    response = admin.patch(
        f"/props/{prop['id']}", json={"name": "Clock", "updatedAt": prop["updatedAt"]}
    )

    assert read_json(response) == {**production.get_prop(prop), "supersededFields": []}
