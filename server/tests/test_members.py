from functools import partial

from tests.helpers import PASSWORD, read_error, read_json, run_concurrently


def set_role(caller, production, user, role):
    return caller.patch(f"{production.path}/members/{user.id}", json={"role": role})


def remove_member(caller, production, user):
    return caller.delete(f"{production.path}/members/{user.id}")


def test_r3_admin_changes_a_role(admin, production, member):
    changed = read_json(set_role(admin, production, member, "manager"))

    assert (changed["displayName"], changed["role"]) == ("Set Dresser", "manager")


def test_role_of_a_non_member_cannot_be_set(admin, production, outsider):
    assert read_error(set_role(admin, production, outsider, "admin")) == (404, "not_found")


def test_r3_last_admin_cannot_be_demoted(admin, production, manager):
    assert read_error(set_role(admin, production, admin, "manager")) == (409, "last_admin")


def test_r3_last_admin_cannot_leave(admin, production, manager):
    assert read_error(remove_member(admin, production, admin)) == (409, "last_admin")


def test_admin_leaves_after_promoting_another(admin, production, manager):
    set_role(admin, production, manager, "admin")

    assert remove_member(admin, production, admin).status_code == 204


def test_r3_one_admin_remains_when_two_demote_each_other(admin, production, manager):
    set_role(admin, production, manager, "admin")

    responses = run_concurrently(
        partial(set_role, admin, production, manager, "member"),
        partial(set_role, manager, production, admin, "member"),
    )

    assert sorted(response.status_code for response in responses) == [200, 403]


def test_r3_one_admin_remains_when_two_leave_at_once(admin, production, manager):
    set_role(admin, production, manager, "admin")

    responses = run_concurrently(
        *(partial(remove_member, user, production, user) for user in (admin, manager))
    )

    assert sorted(response.status_code for response in responses) == [204, 409]


def test_member_leaves(production, member):
    remove_member(member, production, member)

    assert read_json(member.get("/productions")) == []


def test_leaving_again_succeeds(production, member):
    remove_member(member, production, member)

    assert remove_member(member, production, member).status_code == 204


def test_history_names_a_removed_member(admin, production, member):
    prop = production.create_prop(member)

    remove_member(admin, production, member)

    assert production.list_events(prop)[0]["userDisplayName"] == "Set Dresser"


def test_history_outlives_a_deleted_account(production, member):
    prop = production.create_prop(member)

    member.post("/me/delete", json={"password": PASSWORD})

    [event] = production.list_events(prop)
    assert (event["userId"], event["userDisplayName"]) == (None, None)
