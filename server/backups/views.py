from typing import cast

from drf_spectacular.utils import extend_schema
from rest_framework.generics import get_object_or_404
from rest_framework.permissions import IsAuthenticated
from rest_framework.renderers import JSONRenderer
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import ScopedRateThrottle
from rest_framework.views import APIView

from accounts.authentication import AccessTokenAuthentication
from accounts.models import User
from accounts.views import AUTHENTICATION_ERRORS
from backups.models import Backup
from backups.parsers import BackupParser
from backups.serializers import BackupRevisionSerializer, BackupSerializer, BackupUploadSerializer
from backups.services import save_backup
from core.serializers import ErrorSerializer


class AsciiJSONRenderer(JSONRenderer):
    """Escapes non-ASCII text: an unpaired surrogate in a user's text has no UTF-8 encoding."""

    ensure_ascii = True


class BackupView(APIView):
    authentication_classes = [AccessTokenAuthentication]
    permission_classes = [IsAuthenticated]
    parser_classes = [BackupParser]
    renderer_classes = [AsciiJSONRenderer]
    throttle_classes = [ScopedRateThrottle]
    throttle_scope = "backup"

    @extend_schema(
        operation_id="getBackup",
        responses={200: BackupSerializer, 404: ErrorSerializer, **AUTHENTICATION_ERRORS},
    )
    def get(self, request: Request) -> Response:
        """Return the user's backup."""
        backup = get_object_or_404(Backup, user=request.user)
        return Response(BackupSerializer(backup).data)

    @extend_schema(
        operation_id="saveBackup",
        request=BackupUploadSerializer,
        responses={
            200: BackupRevisionSerializer,
            400: ErrorSerializer,
            409: ErrorSerializer,
            413: ErrorSerializer,
            **AUTHENTICATION_ERRORS,
        },
    )
    def put(self, request: Request) -> Response:
        """Replace the user's backup, unless `baseRevision` is stale. The limit is 10 MB."""
        upload = BackupUploadSerializer(data=request.data)
        upload.is_valid(raise_exception=True)
        backup = save_backup(user=cast(User, request.user), **upload.validated_data)
        return Response(BackupRevisionSerializer(backup).data)
