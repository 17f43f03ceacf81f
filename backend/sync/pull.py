from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from django.db import connection, transaction
from django.db.models import QuerySet, Value

from farms.models import Farm
from sync.filters import PullFilter
from sync.tables import TABLE_NAMES, TABLES, TABLES_BY_NAME, Record

PAGE_SIZE = 1000


@dataclass(frozen=True)
class Page:
    records_by_table: dict[str, list[Record]]
    pulled_at: datetime | None
    has_more: bool


def pull_page(*, farm: Farm, pull_filter: PullFilter) -> Page:
    """Return the next rows of all tables, in order of `server_updated_at`."""
    since = pull_filter.since_instant
    if since and since >= farm.last_server_updated_at:
        return Page({name: [] for name in TABLE_NAMES}, pulled_at=since, has_more=False)
    return _read_page(farm.id, pull_filter)


@transaction.atomic(durable=True)
def _read_page(farm_id: UUID, pull_filter: PullFilter) -> Page:
    # Without one snapshot, a push between two of the queries could put a row behind the cursor.
    with connection.cursor() as cursor:
        cursor.execute("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY")

    rows_by_table = {
        table.name: pull_filter.filter_queryset(
            table.filter_farm_rows(farm_id)
            .filter(server_updated_at__isnull=False)
            .order_by("server_updated_at")
        )
        for table in TABLES
    }
    entries = _list_earliest_entries(rows_by_table, limit=PAGE_SIZE + 1)
    page_entries = entries[:PAGE_SIZE]
    pulled_at = max((timestamp for timestamp, _ in page_entries), default=pull_filter.since_instant)

    records_by_table: dict[str, list[Record]] = {name: [] for name in TABLE_NAMES}
    for name in {name for _, name in page_entries}:
        page_rows = rows_by_table[name].filter(server_updated_at__lte=pulled_at)
        records_by_table[name] = TABLES_BY_NAME[name].fetch_records(page_rows)
    return Page(records_by_table, pulled_at, has_more=len(entries) > PAGE_SIZE)


def _list_earliest_entries(
    rows_by_table: dict[str, QuerySet[Any]], *, limit: int
) -> list[tuple[datetime, str]]:
    """Return `(server_updated_at, table name)` pairs, so that no row is loaded for a later page."""
    first, *others = (
        rows.values_list("server_updated_at", Value(name))[:limit]
        for name, rows in rows_by_table.items()
    )
    return list(first.union(*others, all=True).order_by("server_updated_at")[:limit])
