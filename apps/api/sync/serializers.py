from typing import Any

from drf_spectacular.utils import PolymorphicProxySerializer, inline_serializer
from rest_framework import serializers

from common.serializers import ErrorSerializer
from sync.entities import Entity
from sync.mutations import Operation
from sync.registry import get_entities

MAX_MUTATION_COUNT = 500


class MutationSerializer(serializers.Serializer[Any]):
    mutation_id = serializers.CharField(max_length=100)
    entity = serializers.CharField(max_length=32)
    operation = serializers.ChoiceField([operation.value for operation in Operation])
    record = serializers.DictField()


class MutationBatchSerializer(serializers.Serializer[Any]):
    mutations = serializers.ListSerializer[Any](child=MutationSerializer(), max_length=MAX_MUTATION_COUNT)


class MutationResultSerializer(serializers.Serializer[Any]):
    mutation_id = serializers.CharField()
    status = serializers.IntegerField()
    error = ErrorSerializer(allow_null=True)
    record = serializers.DictField(allow_null=True, help_text="The stored record, if the user may read it.")


class MutationResultsSerializer(serializers.Serializer[Any]):
    results = MutationResultSerializer(many=True)


def build_change_serializer(entity: Entity) -> serializers.Serializer[Any]:
    return inline_serializer(
        f"{entity.name[0].upper()}{entity.name[1:]}Change",
        {
            "entity": serializers.ChoiceField([entity.name]),
            "id": serializers.CharField(),
            "deleted": serializers.BooleanField(),
            "record": entity.serializer_class(allow_null=True),
        },
    )


class ChangePageSerializer(serializers.Serializer[Any]):
    changes = PolymorphicProxySerializer(
        component_name="Change",
        serializers={entity.name: build_change_serializer(entity) for entity in get_entities()},
        resource_type_field_name="entity",
        many=True,
    )
    cursor = serializers.CharField()
    has_more = serializers.BooleanField()
    is_reset = serializers.BooleanField(
        help_text="The server does not know the cursor, as after a restore: this is the feed's first page."
    )
