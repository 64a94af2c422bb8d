import json
import zlib
from typing import Any

from django.conf import settings
from django.db import models


class Backup(models.Model):
    """The cloud copy of one user's records."""

    user = models.OneToOneField(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, primary_key=True
    )
    revision = models.PositiveIntegerField()
    upload_id = models.UUIDField(null=True, blank=True)
    saved_at = models.DateTimeField()
    # Not a JSONField: the server never queries inside a document, and jsonb rejects U+0000.
    compressed_document = models.BinaryField()

    def __str__(self) -> str:
        return f"Revision {self.revision} of user {self.user_id}"

    def read_document(self) -> Any:
        return json.loads(zlib.decompress(self.compressed_document))


def compress_document(document: dict[str, Any]) -> bytes:
    return zlib.compress(json.dumps(document, separators=(",", ":")).encode(), zlib.Z_BEST_SPEED)
