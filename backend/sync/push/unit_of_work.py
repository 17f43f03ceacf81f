from collections import defaultdict
from collections.abc import Iterable
from datetime import timedelta
from typing import Any
from uuid import UUID

from django.utils import timezone

from common.fields import truncate_to_milliseconds
from farms.models import Farm
from sync.push.changes import Change
from sync.tables import FARM, TABLES, Table

TIMESTAMP_STEP = timedelta(milliseconds=1)

# An instance of the model of the Table that it is stored under.
Row = Any


class UnitOfWork:
    """The rows that one push reads and writes: one query per table to load, and one to save."""

    def __init__(self, farm: Farm) -> None:
        self.farm = farm
        self.rows: dict[Table, dict[UUID, Row]] = {table: {} for table in TABLES}
        self.changed_rows: dict[Table, dict[UUID, Row]] = {table: {} for table in TABLES}
        self._foreign_ids: set[tuple[Table, UUID]] = set()

    def load_rows(self, changes: Iterable[Change]) -> None:
        """Load the stored row and the parents of each change."""
        ids_by_table = defaultdict(set)
        for change in changes:
            ids_by_table[change.table].add(change.row_id)
            for _, parent_table, parent_id in change.list_parents():
                ids_by_table[parent_table].add(parent_id)

        for table, row_ids in ids_by_table.items():
            for row in table.filter_rows(id__in=row_ids):
                if getattr(row, table.farm_id_column) == self.farm.id:
                    self.rows[table][row.id] = row
                else:
                    self._foreign_ids.add((table, row.id))

    def can_write(self, table: Table, row_id: UUID) -> bool:
        if table is FARM:
            return row_id == self.farm.id
        return (table, row_id) not in self._foreign_ids

    def put_row(self, table: Table, row: Row) -> None:
        self.rows[table][row.id] = row
        self.changed_rows[table][row.id] = row

    @property
    def has_changes(self) -> bool:
        return any(self.changed_rows.values())

    def save_rows(self) -> None:
        """Write the changed rows, each with a `server_updated_at` later than all before it."""
        timestamp = truncate_to_milliseconds(max(timezone.now(), self.farm.last_server_updated_at))
        for table, rows_by_id in self.changed_rows.items():
            for row in rows_by_id.values():
                timestamp += TIMESTAMP_STEP
                row.server_updated_at = timestamp
            _upsert_rows(table, rows_by_id.values())
        Farm.objects.filter(id=self.farm.id).update(last_server_updated_at=timestamp)


def _upsert_rows(table: Table, rows: Iterable[Row]) -> None:
    # With the farm in the conflict target, an id that another account has just taken violates
    # the primary key. With `id` alone, it would overwrite that account's row.
    key_columns = {table.farm_id_column, "id"}
    value_columns = {field.attname for field in table.model._meta.fields} - key_columns
    table.model._default_manager.bulk_create(
        # A fixed order keeps two such inserts from deadlocking.
        sorted(rows, key=lambda row: row.id),
        update_conflicts=True,
        unique_fields=key_columns,
        update_fields=value_columns,
    )
