from datetime import timedelta

from hypothesis import given, settings
from hypothesis import strategies as st

from pullsheet.database import get_current_time
from pullsheet.schemas import format_timestamp
from tests.helpers import ApiProduction, build_timestamp, generate_id, read_json

TRANSITIONS = [
    {"previousStatus": old_status, "status": new_status}
    for old_status in ("pulled", "returned", "missing")
    for new_status in ("pulled", "returned", "missing")
    if (old_status, new_status) != ("returned", "missing")
]
EDITS = st.builds(
    lambda fields, transition: fields | transition,
    st.fixed_dictionaries(
        {"minute": st.integers(-1, 2), "operationId": st.uuids().map(str)},
        optional={
            "note": st.sampled_from(["", "Chipped", "Repaired"]),
            "isDamaged": st.booleans(),
            "dueDate": st.sampled_from([None, "2027-02-01"]),
        },
    ),
    st.sampled_from([{}, *TRANSITIONS]),
)


def test_r7_older_edit_loses(admin, member, prop):
    admin.edit_prop(prop, minute=2, note="Newer")

    result = read_json(member.edit_prop(prop, minute=1, note="Older"))

    assert (result["note"], result["supersededFields"]) == ("Newer", ["note"])


def test_r7_losing_note_stays_in_the_history(admin, production, member, prop):
    admin.edit_prop(prop, minute=2, note="Newer")

    member.edit_prop(prop, minute=1, note="Older")

    events = production.list_events(prop)[1:]
    assert [(event["to"], event["isSuperseded"]) for event in events] == [
        ("Older", True),
        ("Newer", False),
    ]


def test_r7_late_note_does_not_revert_a_return(admin, member, prop):
    admin.edit_prop(prop, minute=2, status="returned")

    result = read_json(member.edit_prop(prop, minute=1, note="Chipped"))

    assert (result["status"], result["note"]) == ("returned", "Chipped")


def test_r7_unedited_field_accepts_a_timestamp_before_creation(member, prop):
    assert read_json(member.edit_prop(prop, minute=-5, status="returned"))["status"] == "returned"


def test_r7_transition_is_checked_against_the_status_that_the_user_saw(admin, member, prop):
    admin.edit_prop(prop, minute=1, status="returned")

    response = member.edit_prop(prop, minute=2, status="missing", previousStatus="pulled")

    assert read_json(response)["status"] == "missing"


def test_r7_edit_to_the_same_value_advances_the_timestamp(admin, member, prop):
    admin.edit_prop(prop, minute=3, status="pulled")

    assert read_json(member.edit_prop(prop, minute=2, status="missing"))["status"] == "pulled"


def test_r7_tie_goes_to_the_greater_operation_id(admin, member, prop):
    lesser_id, greater_id = sorted([generate_id(), generate_id()])
    admin.edit_prop(prop, operationId=greater_id, note="Greater")

    result = read_json(member.edit_prop(prop, operationId=lesser_id, note="Lesser"))

    assert result["note"] == "Greater"


def test_r7_timestamps_are_compared_across_time_zones(admin, member, prop):
    admin.edit_prop(prop, updatedAt="2025-03-01T01:00:00-10:00", note="Honolulu")

    response = member.edit_prop(prop, updatedAt="2025-03-01T23:00:00+13:00", note="Auckland")

    assert read_json(response)["note"] == "Honolulu"


def test_r7_future_timestamp_does_not_block_later_edits(admin, member, prop):
    now = get_current_time()
    admin.edit_prop(prop, updatedAt=format_timestamp(now + timedelta(days=9)), note="Wrong clock")

    response = member.edit_prop(
        prop, updatedAt=format_timestamp(now + timedelta(hours=1)), note="Later"
    )

    assert read_json(response)["note"] == "Later"


def test_repeated_edit_writes_one_event(production, member, prop):
    edit = {"operationId": generate_id(), "status": "returned", "previousStatus": "pulled"}

    member.edit_prop(prop, **edit)
    member.edit_prop(prop, **edit)

    assert [event["type"] for event in production.list_events(prop)] == ["created", "status"]


def test_repeated_edit_reports_the_same_superseded_fields(admin, member, prop):
    admin.edit_prop(prop, minute=2, currentLocation="Stage")
    edit = {"operationId": generate_id(), "currentLocation": "Truck", "name": "Lamp"}
    member.edit_prop(prop, **edit)

    assert read_json(member.edit_prop(prop, **edit))["supersededFields"] == ["currentLocation"]


@settings(max_examples=25, deadline=None)
@given(edits=st.lists(EDITS, min_size=2, max_size=5), data=st.data())
def test_r7_result_does_not_depend_on_arrival_order(create_user, edits, data):
    user = create_user()
    production = ApiProduction(user)

    def apply_edits(ordered_edits):
        prop = production.create_prop()
        for edit in ordered_edits:
            read_json(user.edit_prop(prop, **edit))
        return production.get_prop(prop) | {"id": None, "serialNumber": None}

    assert apply_edits(edits) == apply_edits(data.draw(st.permutations(edits)))


def test_updated_at_is_the_time_of_the_newest_edit(admin, member, prop):
    admin.edit_prop(prop, minute=2, note="Chipped")

    result = read_json(member.edit_prop(prop, minute=1, name="Lamp"))

    assert result["updatedAt"] == build_timestamp(2)


def test_r1_edit_to_its_previous_status_records_the_stored_status(admin, production, prop):
    admin.edit_prop(prop, minute=1, status="returned")

    admin.edit_prop(prop, minute=2, status="pulled", previousStatus="pulled")

    event = production.list_events(prop)[-1]
    assert (event["type"], event["from"], event["to"]) == ("status", "returned", "pulled")
