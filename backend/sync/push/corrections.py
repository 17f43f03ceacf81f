"""Resolves the conflicts that an offline device cannot see, on the final state of a push."""

from uuid import UUID

from farms.models import ArchivableRow, ArchiveStatus, IrrigationEvent
from farms.names import find_free_name, get_name_key
from sync.push.unit_of_work import UnitOfWork
from sync.tables import IRRIGATION_EVENT, PUMP, ZONE, Table

EVENT_COLUMNS_BY_TABLE = {ZONE: "zone_id", PUMP: "pump_id"}


def correct_conflicts(unit_of_work: UnitOfWork) -> set[tuple[str, UUID]]:
    """Correct zones and pumps, and return the table name and the id of each corrected row."""
    corrected_rows = set()
    for table in EVENT_COLUMNS_BY_TABLE:
        archived_ids = _archive_deleted_rows_with_events(unit_of_work, table)
        renamed_ids = _assign_unique_names(unit_of_work, table)
        corrected_rows |= {(table.name, row_id) for row_id in archived_ids | renamed_ids}
    return corrected_rows


def _archive_deleted_rows_with_events(unit_of_work: UnitOfWork, table: Table) -> set[UUID]:
    rows_by_id: dict[UUID, ArchivableRow] = unit_of_work.rows[table]
    deleted_ids = {row.id for row in rows_by_id.values() if row.deleted}
    if not deleted_ids:
        return set()

    column = EVENT_COLUMNS_BY_TABLE[table]
    changed_events = unit_of_work.changed_rows[IRRIGATION_EVENT]
    used_ids = {getattr(event, column) for event in changed_events.values() if not event.deleted}
    used_ids.update(
        IrrigationEvent.objects.filter(deleted=False, **{f"{column}__in": deleted_ids})
        .exclude(id__in=list(changed_events))
        .values_list(column, flat=True)
        .distinct()
    )

    archived_ids = deleted_ids & used_ids
    for row_id in archived_ids:
        row = rows_by_id[row_id]
        row.deleted = False
        row.status = ArchiveStatus.ARCHIVED
        unit_of_work.put_row(table, row)
    return archived_ids


def _assign_unique_names(unit_of_work: UnitOfWork, table: Table) -> set[UUID]:
    """Set `name_key` on each changed row, and rename those whose name another row holds."""
    rows_by_id: dict[UUID, ArchivableRow] = unit_of_work.changed_rows[table]
    if not rows_by_id:
        return set()

    unchanged_rows = table.filter_farm_rows(unit_of_work.farm.id).exclude(id__in=list(rows_by_id))
    taken_keys = set(unchanged_rows.values_list("name_key", flat=True))

    duplicates = []
    for row in sorted(rows_by_id.values(), key=_claims_new_name):
        row.name_key = get_name_key(row.name) if row.is_active else None
        if row.is_active and row.name_key in taken_keys:
            duplicates.append(row)
        taken_keys.add(row.name_key)

    # Suffixes come last, so that none takes a name which another row of this push asks for.
    for row in duplicates:
        row.name = find_free_name(row.name, taken_keys)
        row.name_key = get_name_key(row.name)
        taken_keys.add(row.name_key)
    return {row.id for row in duplicates}


def _claims_new_name(row: ArchivableRow) -> bool:
    """Compare the pushed name with `name_key`, which still has its stored value."""
    return row.name_key != get_name_key(row.name)
