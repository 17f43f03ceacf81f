from typing import Any

from rest_framework import serializers

from common.fields import InstantField
from common.serializers import FieldErrorSerializer
from farms.fields import OptionalNameField
from sync.fields import DeferredNameField, RecordField
from sync.models import Operation, Outcome
from sync.tables import TABLE_NAMES, TABLES

MAX_CHANGE_COUNT = 500
CHANGE_STATUSES = [(200, "Stored"), (422, "Rejected")]


class ChangeSerializer(serializers.Serializer[Any]):
    changeId = serializers.UUIDField()
    table = serializers.ChoiceField(TABLE_NAMES)
    id = serializers.UUIDField()
    op = serializers.ChoiceField(Operation.choices)
    record = RecordField()
    changedBy = DeferredNameField(required=False, allow_null=True)


class ChangeAuthorSerializer(serializers.Serializer[Any]):
    changedBy = OptionalNameField()


class PushSerializer(serializers.Serializer[Any]):
    changes = serializers.ListSerializer[Any](child=ChangeSerializer(), max_length=MAX_CHANGE_COUNT)

    def validate_changes(self, changes: list[dict[str, Any]]) -> list[dict[str, Any]]:
        if len({change["changeId"] for change in changes}) < len(changes):
            message = "Each changeId may occur once in a push."
            raise serializers.ValidationError(message, code="duplicate_change_id")
        return changes


class ChangeResultSerializer(serializers.Serializer[Any]):
    changeId = serializers.UUIDField()
    status = serializers.ChoiceField(CHANGE_STATUSES)
    outcome = serializers.ChoiceField(Outcome.choices, required=False)
    record = RecordField(
        required=False, help_text="The server's row, if it differs or the change is a replay."
    )

    def get_fields(self) -> dict[str, Any]:
        return {**super().get_fields(), "errors": FieldErrorSerializer(many=True, required=False)}


class PushResponseSerializer(serializers.Serializer[Any]):
    results = ChangeResultSerializer(many=True)
    serverTime = InstantField()


class PulledRecordsSerializer(serializers.Serializer[Any]):
    def get_fields(self) -> dict[str, Any]:
        return {table.name: table.serializer_class(many=True) for table in TABLES}


class PullResponseSerializer(serializers.Serializer[Any]):
    changes = PulledRecordsSerializer()
    pulledAt = InstantField(allow_null=True, help_text="The `since` of the next pull.")
    hasMore = serializers.BooleanField()
    serverTime = InstantField()


class RevisionQuerySerializer(serializers.Serializer[Any]):
    table = serializers.ChoiceField(TABLE_NAMES)
    id = serializers.UUIDField(source="record_id")


class RevisionSerializer(serializers.Serializer[Any]):
    changeId = serializers.UUIDField(source="change_id")
    op = serializers.ChoiceField(Operation.choices, source="operation")
    outcome = serializers.ChoiceField(Outcome.choices)
    changedBy = serializers.CharField(source="changed_by", allow_null=True)
    receivedAt = InstantField(source="received_at")
    record = RecordField()


class RevisionsResponseSerializer(serializers.Serializer[Any]):
    revisions = RevisionSerializer(many=True)


class AuthenticateMessageSerializer(serializers.Serializer[Any]):
    type = serializers.ChoiceField(["authenticate"])
    accessToken = serializers.CharField()
