from copy import copy
from functools import partial
from typing import Any
from uuid import UUID

from django.db import IntegrityError, transaction
from django.utils import timezone

from accounts.models import User
from common.errors import FieldError
from farms.selectors import lock_farm
from sync.models import Outcome, Revision
from sync.notifications import notify_farm_changed
from sync.push.changes import Change, parse_change
from sync.push.corrections import correct_conflicts
from sync.push.revisions import insert_revisions
from sync.push.unit_of_work import UnitOfWork
from sync.tables import TABLES

Result = dict[str, Any]


def push_changes(*, user: User, envelopes: list[dict[str, Any]]) -> list[Result]:
    """Apply a batch in one transaction, and return one result per change, in the same order."""
    try:
        return _push_batch(user, [parse_change(envelope) for envelope in envelopes])
    except IntegrityError:
        # Another account committed one of these ids meanwhile. This attempt rejects that change.
        return _push_batch(user, [parse_change(envelope) for envelope in envelopes])


@transaction.atomic
def _push_batch(user: User, changes: list[Change]) -> list[Result]:
    farm = lock_farm(owner=user)
    unit_of_work = UnitOfWork(farm)
    unit_of_work.load_rows(changes)
    outcomes_by_change_id = dict(
        Revision.objects.filter(
            farm=farm, change_id__in=[change.change_id for change in changes]
        ).values_list("change_id", "outcome")
    )
    replayed_ids = set(outcomes_by_change_id)

    new_changes = [change for change in changes if change.change_id not in replayed_ids]
    revisions = _apply_changes(unit_of_work, new_changes)
    if unit_of_work.has_changes:
        _mark_corrected(revisions, correct_conflicts(unit_of_work))
        unit_of_work.save_rows()
        transaction.on_commit(partial(notify_farm_changed, farm_id=farm.id))
    insert_revisions(revisions)

    outcomes_by_change_id.update((revision.change_id, revision.outcome) for revision in revisions)
    return [
        _build_result(
            unit_of_work,
            change,
            outcome=outcomes_by_change_id.get(change.change_id),
            is_replay=change.change_id in replayed_ids,
        )
        for change in changes
    ]


def _apply_changes(unit_of_work: UnitOfWork, changes: list[Change]) -> list[Revision]:
    """Apply the valid changes, parent tables first, and set `errors` on the others."""
    revisions = []
    for change in sorted(changes, key=lambda change: TABLES.index(change.table)):
        change.errors = change.errors or _find_reference_errors(unit_of_work, change)
        if not change.errors:
            revisions.append(_apply_change(unit_of_work, change))
    return revisions


def _find_reference_errors(unit_of_work: UnitOfWork, change: Change) -> list[FieldError]:
    if not unit_of_work.can_write(change.table, change.row_id):
        return [{"field": "id", "code": "not_owned", "message": "The id is not this account's."}]
    return [
        {"field": key, "code": "parent_missing", "message": f"No {table.name} has id {parent_id}."}
        for key, table, parent_id in change.list_parents()
        if parent_id not in unit_of_work.rows[table]
    ]


def _apply_change(unit_of_work: UnitOfWork, change: Change) -> Revision:
    farm, table = unit_of_work.farm, change.table
    current_row = unit_of_work.rows[table].get(change.row_id)
    if current_row is None:
        row = table.model(farm_id=farm.id, created_by=farm.owner_id, **change.values_by_column)
    else:
        row = copy(current_row)
        for column, value in change.values_by_column.items():
            setattr(row, column, value)

    current_updated_at = current_row.updated_at if current_row else None
    is_latest = not current_updated_at or change.values_by_column["updated_at"] > current_updated_at
    if is_latest:
        unit_of_work.put_row(table, row)

    return Revision(
        farm_id=farm.id,
        change_id=change.change_id,
        table=table.name,
        record_id=change.row_id,
        operation=change.operation,
        outcome=Outcome.APPLIED if is_latest else Outcome.SUPERSEDED,
        record=table.build_record(row),
        photo_id=change.values_by_column.get("photo_id"),
        changed_by=change.changed_by,
        received_at=timezone.now(),
    )


def _mark_corrected(revisions: list[Revision], corrected_rows: set[tuple[str, UUID]]) -> None:
    """Set the outcome `corrected` on the last applied revision of each corrected row."""
    last_revisions_by_row = {
        (revision.table, revision.record_id): revision
        for revision in revisions
        if revision.outcome == Outcome.APPLIED
    }
    for row_key in corrected_rows & last_revisions_by_row.keys():
        last_revisions_by_row[row_key].outcome = Outcome.CORRECTED


def _build_result(
    unit_of_work: UnitOfWork, change: Change, *, outcome: str | None, is_replay: bool
) -> Result:
    result: Result = {"changeId": str(change.change_id)}
    if outcome is None:
        result.update(status=422, errors=change.errors)
    else:
        result.update(status=200, outcome=outcome)

    row = unit_of_work.rows[change.table].get(change.row_id)
    if row is not None and row.updated_at is not None:
        record = change.table.build_record(row)
        is_as_pushed = record.items() <= change.pushed_record.items()
        if is_replay or not is_as_pushed:
            result["record"] = record
    return result
