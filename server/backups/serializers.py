"""Field names are camelCase here, because the backup view skips the key conversion."""

# ruff: noqa: N815

from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from backups.document_schema import DOCUMENT
from backups.models import Backup
from backups.validation import validate_document


@extend_schema_field(DOCUMENT, component_name="BackupDocument")
class DocumentField(serializers.Field):  # type: ignore[type-arg]
    def to_internal_value(self, data: Any) -> Any:
        validate_document(data)
        return data

    def to_representation(self, value: Any) -> Any:
        return value


class BackupUploadSerializer(serializers.Serializer[Any]):
    baseRevision = serializers.IntegerField(
        source="base_revision",
        min_value=0,
        help_text="The revision that this document replaces; 0 for an account without a backup.",
    )
    uploadId = serializers.UUIDField(
        source="upload_id",
        required=False,
        help_text="Lets a client recognize its own upload after a lost response.",
    )
    document = DocumentField()


class BackupRevisionSerializer(serializers.Serializer[Backup]):
    revision = serializers.IntegerField()
    savedAt = serializers.DateTimeField(source="saved_at")


class BackupSerializer(BackupRevisionSerializer):
    uploadId = serializers.UUIDField(source="upload_id", allow_null=True)
    document = DocumentField(source="read_document")
