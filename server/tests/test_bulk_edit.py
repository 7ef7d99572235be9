import pytest

from tests.helpers import generate_id, read_error, read_json


def build_group(props, previous_status=None, **changes):
    prop_ids = [prop["id"] for prop in props]
    return {"propIds": prop_ids, "changes": changes, "previousStatus": previous_status}


def list_values(production, field):
    return [prop[field] for prop in production.list_props()]


@pytest.fixture
def props(production):
    return [production.create_prop() for _ in range(3)]


def test_only_the_listed_props_change(production, props):
    production.edit_props(build_group(props[:2], status="returned"))

    assert list_values(production, "status") == ["returned", "returned", "pulled"]


def test_each_prop_gets_one_event(production, props):
    production.edit_props(build_group(props + props, "pulled", status="returned"))

    assert [len(production.list_events(prop)) for prop in props] == [2, 2, 2]


def test_groups_set_different_values(production, props):
    production.edit_props(
        build_group(props[:1], currentLocation="Truck"),
        build_group(props[1:], currentLocation="Stage"),
    )

    assert list_values(production, "currentLocation") == ["Truck", "Stage", "Stage"]


def test_groups_apply_in_order(production):
    prop = production.create_prop(status="returned")

    production.edit_props(
        build_group([prop], "returned", status="pulled"),
        build_group([prop], "pulled", status="missing"),
    )

    assert [event["to"] for event in production.list_events(prop)[1:]] == ["pulled", "missing"]
    assert list_values(production, "status") == ["missing"]


def test_deleted_prop_does_not_fail_the_rest(production, props):
    production.delete_props(props[0])

    result = read_json(production.edit_props(build_group(props, status="missing")))

    assert result["skipped"] == [{"propId": props[0]["id"], "code": "deleted"}]
    assert list_values(production, "status") == ["missing", "missing"]


def test_r1_invalid_transition_does_not_fail_the_rest(production, member, props):
    member.edit_prop(props[0], status="returned")

    result = read_json(production.edit_props(build_group(props, status="missing"), minute=2))

    assert result["skipped"] == [{"propId": props[0]["id"], "code": "invalid_transition"}]
    assert list_values(production, "status") == ["returned", "missing", "missing"]


def test_r7_newer_edit_of_a_colleague_is_kept(production, member, props):
    member.edit_prop(props[0], minute=2, status="missing")

    result = read_json(production.edit_props(build_group(props, "pulled", status="returned")))

    assert result["superseded"] == [{"propId": props[0]["id"], "fields": ["status"]}]
    assert list_values(production, "status") == ["missing", "returned", "returned"]


def test_repeat_returns_the_first_result_and_writes_nothing(production, props):
    group = build_group([*props, {"id": generate_id()}], "pulled", status="returned")
    operation_id = generate_id()
    first_result = read_json(production.edit_props(group, operation_id=operation_id))

    assert read_json(production.edit_props(group, operation_id=operation_id)) == first_result
    assert len(production.list_events(props[0])) == 2


def test_prop_of_another_production_is_refused(production, other_production):
    response = production.edit_props(build_group([other_production.create_prop()], note="Mine"))

    assert read_error(response) == (403, "foreign_id")


def test_statement_count_does_not_grow_with_the_props(production, executed_statements):
    def count_statements(prop_count):
        statuses = ["pulled", "returned"] * (prop_count // 2)
        props = [production.create_prop(status=status) for status in statuses]
        executed_statements.clear()
        production.edit_props(build_group(props, status="returned"))
        return len(executed_statements)

    assert count_statements(10) == count_statements(2)


def test_id_limit_counts_all_groups(production):
    group = build_group([{"id": generate_id()}] * 2501, note="Many")

    assert read_error(production.edit_props(group, group)) == (422, "invalid_input")
