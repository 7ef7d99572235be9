from functools import partial

from tests.helpers import read_error, read_json, run_concurrently


def test_r3_admin_changes_a_role(admin, production, member):
    membership = read_json(admin.set_role(production, member, "manager"))

    assert (membership["displayName"], membership["role"]) == ("Set Dresser", "manager")


def test_role_of_a_non_member_cannot_be_set(admin, production, outsider):
    assert read_error(admin.set_role(production, outsider, "admin")) == (404, "not_found")


def test_r3_last_admin_cannot_be_demoted(admin, production, manager):
    assert read_error(admin.set_role(production, admin, "manager")) == (409, "last_admin")


def test_r3_last_admin_cannot_leave(admin, production, manager):
    assert read_error(admin.remove_member(production, admin)) == (409, "last_admin")


def test_admin_leaves_after_promoting_another(admin, production, manager):
    admin.set_role(production, manager, "admin")

    assert admin.remove_member(production, admin).status_code == 204


def test_r3_one_admin_remains_when_two_demote_each_other(admin, production, manager):
    admin.set_role(production, manager, "admin")

    responses = run_concurrently(
        partial(admin.set_role, production, manager, "member"),
        partial(manager.set_role, production, admin, "member"),
    )

    assert sorted(response.status_code for response in responses) == [200, 403]


def test_r3_one_admin_remains_when_two_leave_at_once(admin, production, manager):
    admin.set_role(production, manager, "admin")

    responses = run_concurrently(
        *(partial(user.remove_member, production, user) for user in (admin, manager))
    )

    assert sorted(response.status_code for response in responses) == [204, 409]


def test_member_leaves(production, member):
    member.remove_member(production, member)

    assert read_json(member.get("/productions")) == []


def test_leaving_again_succeeds(production, member):
    member.remove_member(production, member)

    assert member.remove_member(production, member).status_code == 204


def test_history_names_a_removed_member(admin, production, member):
    prop = production.create_prop(member)

    admin.remove_member(production, member)

    assert production.list_events(prop)[0]["userDisplayName"] == "Set Dresser"


def test_history_of_a_deleted_account_remains_without_its_user(production, member):
    prop = production.create_prop(member)

    member.delete_account()

    [event] = production.list_events(prop)
    assert (event["type"], event["userId"], event["userDisplayName"]) == ("created", None, None)
