from sync.models import Revision
from testing.records import build_update


def test_keeps_delimiters_of_copy_format_in_record(device, zone):
    notes = 'Tab\t, "quotes", \\N and\r\n\\.\nÑ'
    device.push(build_update(zone, notes=notes))

    assert Revision.objects.latest("id").record["notes"] == notes


def test_keeps_null_marker_of_copy_format_as_text(device, zone):
    device.push({**build_update(zone), "changedBy": "\\N"})

    assert Revision.objects.latest("id").changed_by == "\\N"
