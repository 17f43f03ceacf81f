from testing.assertions import assert_error
from testing.records import EARLIER, build_delete, build_update


def list_revisions(device, change):
    response = device.client.get("/sync/revisions", {"table": change["table"], "id": change["id"]})
    return response.json()["revisions"]


def test_lists_changes_of_one_record_newest_first(device, zone, pump):
    deletion = build_delete(zone)
    device.push(deletion)

    revisions = list_revisions(device, zone)

    assert [(revision["changeId"], revision["op"]) for revision in revisions] == [
        (deletion["changeId"], "delete"),
        (zone["changeId"], "upsert"),
    ]


def test_keeps_superseded_version(device, zone):
    device.push(build_update(zone, notes="Stale", updatedAt=EARLIER))

    revision = list_revisions(device, zone)[0]

    assert (revision["outcome"], revision["record"]["notes"]) == ("superseded", "Stale")


def test_keeps_changed_by(device, zone):
    device.push({**build_update(zone), "changedBy": "Peña"})

    assert [revision["changedBy"] for revision in list_revisions(device, zone)] == ["Peña", None]


def test_rejects_malformed_id(device):
    response = device.client.get("/sync/revisions", {"table": "zone", "id": "7"})

    assert_error(response, 400, "invalid", "id")


def test_requires_access_token(client):
    assert_error(client.get("/sync/revisions"), 401, "not_authenticated")


def test_other_account_receives_nothing(other_account, zone):
    assert list_revisions(other_account, zone) == []
