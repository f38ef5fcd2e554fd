from collections.abc import Collection

from django.db import DEFAULT_DB_ALIAS, connections

from workspaces.writes import INSERT_BATCH_SIZE, Record, Write, is_new


def save_records(write: Write, model: type[Record], records: Collection[Record]) -> None:
    """Unlike `Write.save_all`, this updates in bulk too, and relies on the rows' validation."""
    for record in records:
        record.version, record.updated_at = write.workspace.sync_version, write.time
    _insert_records(model, [record for record in records if is_new(record)])
    # An upsert, because `bulk_update` builds a CASE expression for each value.
    model._default_manager.bulk_create(
        [record for record in records if not is_new(record)],
        INSERT_BATCH_SIZE,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=[field.name for field in model._meta.fields if not field.primary_key],
    )


def _insert_records(model: type[Record], records: list[Record]) -> None:
    """Uses COPY, which spares the ORM compiling a placeholder for each value."""
    connection = connections[DEFAULT_DB_ALIAS]
    fields = model._meta.fields
    columns = ", ".join(f'"{field.column}"' for field in fields)
    statement = f'COPY "{model._meta.db_table}" ({columns}) FROM STDIN'
    with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for record in records:
            copy.write_row(
                [
                    field.get_db_prep_save(getattr(record, field.attname), connection)
                    for field in fields
                ]
            )
