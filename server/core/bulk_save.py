"""Saves many model instances at once, without calling `save` or sending signals."""

from collections.abc import Collection
from typing import TypeVar

from django.db import DEFAULT_DB_ALIAS, connections, transaction
from django.db.models import Model

ModelT = TypeVar("ModelT", bound=Model)

UPDATE_BATCH_SIZE = 500


@transaction.atomic(savepoint=False)
def save_in_bulk(model: type[ModelT], instances: Collection[ModelT]) -> None:
    _update_rows(model, [instance for instance in instances if not instance._state.adding])
    _copy_rows(model, [instance for instance in instances if instance._state.adding])


def _update_rows(model: type[ModelT], instances: list[ModelT]) -> None:
    """Use an upsert, because `bulk_update` builds a CASE expression over all rows per field."""
    model._default_manager.bulk_create(
        instances,
        batch_size=UPDATE_BATCH_SIZE,
        update_conflicts=True,
        unique_fields=["pk"],
        update_fields=[
            field.name
            for field in model._meta.concrete_fields
            if not field.primary_key and not getattr(field, "auto_now_add", False)
        ],
    )


def _copy_rows(model: type[ModelT], instances: list[ModelT]) -> None:
    """Insert with COPY, which the ORM lacks: `bulk_create` quotes every value in Python."""
    connection = connections[DEFAULT_DB_ALIAS]
    quote_name = connection.ops.quote_name
    fields = model._meta.concrete_fields
    columns = ", ".join(quote_name(str(field.column)) for field in fields)
    statement = f"COPY {quote_name(model._meta.db_table)} ({columns}) FROM STDIN"
    with (
        connection.wrap_database_errors,
        connection.cursor() as cursor,
        cursor.copy(statement) as copy,
    ):
        for instance in instances:
            copy.write_row(
                [
                    field.get_db_prep_save(field.pre_save(instance, add=True), connection)
                    for field in fields
                ]
            )
