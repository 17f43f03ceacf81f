import subprocess

from testing.records import build_base_changes, build_change, build_event, build_update


def pull_records_by_id(device):
    return {
        (table, record["id"]): record
        for table, records in device.pull()["changes"].items()
        for record in records
    }


def test_resending_every_row_repairs_restored_backup(deployment, device, tmp_path):
    database_url, dump_path = deployment.environment["DATABASE_URL"], tmp_path / "rillbook.dump"
    zone, pump = build_change("zone"), build_change("pump")
    device.push(zone, pump)
    subprocess.run(["pg_dump", "--format=custom", "--file", dump_path, database_url], check=True)
    device.push(build_update(zone, notes="After the backup"), build_event(zone, pump))
    device.push(*build_base_changes(device.session["farmId"]))
    expected_records = pull_records_by_id(device)

    restore_options = ["--clean", "--single-transaction", "--dbname", database_url]
    subprocess.run(["pg_restore", *restore_options, dump_path], check=True)
    assert len(pull_records_by_id(device)) == 2
    device.push(*(build_change(table, **record) for (table, _), record in expected_records.items()))

    assert pull_records_by_id(device) == expected_records
