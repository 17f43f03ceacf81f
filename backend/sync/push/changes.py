from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from rest_framework.exceptions import ValidationError

from common.errors import FieldError, list_errors
from sync.models import Operation
from sync.serializers import ChangeAuthorSerializer
from sync.tables import FARM, TABLES_BY_NAME, Record, Table

AUTHOR_SERIALIZER = ChangeAuthorSerializer()


@dataclass
class Change:
    change_id: UUID
    table: Table
    row_id: UUID
    operation: str
    pushed_record: Record
    changed_by: str | None = None
    values_by_column: dict[str, Any] = field(default_factory=dict)
    errors: list[FieldError] = field(default_factory=list)

    def list_parents(self) -> list[tuple[str, Table, UUID]]:
        """Return the record key, the table and the id of each row that the record refers to."""
        return [
            (key, parent_table, parent_id)
            for key, parent_table in self.table.parents_by_key.items()
            if (parent_id := self.values_by_column.get(self.table.columns_by_key[key]))
        ]


def parse_change(envelope: dict[str, Any]) -> Change:
    """Validate one item of a push. An invalid record gives a Change with `errors`."""
    change = Change(
        change_id=envelope["changeId"],
        table=TABLES_BY_NAME[envelope["table"]],
        row_id=envelope["id"],
        operation=envelope["op"],
        pushed_record=envelope["record"],
    )
    try:
        change.values_by_column = _validate_record(change)
        change.changed_by = AUTHOR_SERIALIZER.run_validation(envelope)["changedBy"]
    except ValidationError as error:
        change.errors = list_errors(error)
    return change


def _validate_record(change: Change) -> dict[str, Any]:
    record = change.pushed_record
    if change.operation == Operation.DELETE:
        if change.table is FARM:
            raise ValidationError({"op": "A farm is deleted only with its account."})
        record = {**record, "deleted": True}

    values_by_column: dict[str, Any] = change.table.serializer.run_validation(record)
    if values_by_column["id"] != change.row_id:
        raise ValidationError({"id": "record.id must equal the id of the change."})
    return values_by_column
