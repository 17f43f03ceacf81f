from django.utils import timezone
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.sessions import get_authenticated_user
from common.fields import format_instant
from common.serializers import describe_errors, validate_input
from farms.selectors import get_farm
from sync import serializers
from sync.filters import parse_pull_filter
from sync.models import Revision
from sync.pull import pull_page
from sync.push.services import push_changes


class PushView(APIView):
    @extend_schema(
        operation_id="pushChanges",
        request=serializers.PushSerializer,
        responses={200: serializers.PushResponseSerializer, **describe_errors(400, 401, 413, 415)},
    )
    def post(self, request: Request) -> Response:
        """Store a device's changes. An invalid record fails only its own change."""
        envelopes = validate_input(serializers.PushSerializer, request.data)["changes"]
        results = push_changes(user=get_authenticated_user(request), envelopes=envelopes)
        return Response({"results": results, "serverTime": format_instant(timezone.now())})


class PullView(APIView):
    @extend_schema(
        operation_id="pullChanges",
        parameters=[
            OpenApiParameter("since", OpenApiTypes.DATETIME, description="The last `pulledAt`.")
        ],
        responses={200: serializers.PullResponseSerializer, **describe_errors(400, 401)},
    )
    def get(self, request: Request) -> Response:
        """Return up to 1,000 rows that the server wrote after `since`, deleted ones included."""
        page = pull_page(
            farm=get_farm(owner=get_authenticated_user(request)),
            pull_filter=parse_pull_filter(request.query_params),
        )
        return Response(
            {
                "changes": page.records_by_table,
                "pulledAt": format_instant(page.pulled_at) if page.pulled_at else None,
                "hasMore": page.has_more,
                "serverTime": format_instant(timezone.now()),
            }
        )


class RevisionsView(APIView):
    @extend_schema(
        operation_id="listRevisions",
        parameters=[serializers.RevisionQuerySerializer],
        responses={200: serializers.RevisionsResponseSerializer, **describe_errors(400, 401)},
    )
    def get(self, request: Request) -> Response:
        """Return every pushed version of one record, the last received first."""
        revisions = Revision.objects.filter(
            farm=get_farm(owner=get_authenticated_user(request)),
            **validate_input(serializers.RevisionQuerySerializer, request.query_params),
        ).order_by("-id")
        return Response(serializers.RevisionsResponseSerializer({"revisions": revisions}).data)
