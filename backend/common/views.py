from django.db import DatabaseError, connection
from django.http import HttpRequest, JsonResponse
from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import NotFound, ParseError
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from common.errors import ServiceUnavailable, list_errors
from common.serializers import HealthSerializer, describe_errors


class PublicView(APIView):
    """A route that needs no access token."""

    authentication_classes = []
    permission_classes = []

    def get_authenticate_header(self, request: Request) -> str:
        # Without this header, DRF turns a 401 into a 403.
        return "Bearer"


class HealthView(PublicView):
    @extend_schema(
        operation_id="getHealth", responses={200: HealthSerializer, **describe_errors(503)}
    )
    def get(self, request: Request) -> Response:
        """Check PostgreSQL. Redis is not checked, because sync and sign-in work without it."""
        try:
            with connection.cursor() as cursor:
                cursor.execute("SELECT 1")
        except DatabaseError as error:
            raise ServiceUnavailable("The database is unreachable.") from error
        return Response({"status": "ok"})


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"errors": list_errors(ParseError())}, status=400)


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"errors": list_errors(NotFound())}, status=404)
