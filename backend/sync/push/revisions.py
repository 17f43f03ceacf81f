from django.db import connection

from sync.models import Revision

INSERTED_FIELDS = [field for field in Revision._meta.fields if not field.primary_key]


def insert_revisions(revisions: list[Revision]) -> None:
    """Append `revisions` in order, with COPY. `bulk_create` escapes their JSON in Python."""
    if not revisions:
        return

    columns = ", ".join(connection.ops.quote_name(field.attname) for field in INSERTED_FIELDS)
    statement = f"COPY {Revision._meta.db_table} ({columns}) FROM STDIN"
    with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for revision in revisions:
            copy.write_row(
                [
                    field.get_db_prep_save(getattr(revision, field.attname), cursor.db)
                    for field in INSERTED_FIELDS
                ]
            )
