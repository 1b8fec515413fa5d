import uuid
from typing import Any

from rest_framework import serializers

from assistant.models import ChatMessage

MAX_QUESTION_LENGTH = 2000


class QuestionSerializer(serializers.Serializer[Any]):
    text = serializers.CharField(
        max_length=MAX_QUESTION_LENGTH,
        error_messages={
            "blank": "Type a question.",
            "max_length": f"Keep the question to {MAX_QUESTION_LENGTH:,} characters.",
        },
    )
    unit_id = serializers.UUIDField(allow_null=True, default=None)
    farm_id = serializers.UUIDField(
        allow_null=True, default=None, help_text="The farm to summarise when there is no unitId."
    )
    client_message_id = serializers.UUIDField(
        default=uuid.uuid4, help_text="Repeat it in a retry: a stored answer is replayed, not duplicated."
    )


class ChatMessageSerializer(serializers.ModelSerializer[ChatMessage]):
    user_id = serializers.UUIDField()
    farm_id = serializers.UUIDField(source="membership.farm_id", allow_null=True)
    unit_id = serializers.UUIDField(allow_null=True)

    class Meta:
        model = ChatMessage
        fields = [
            "id",
            "user_id",
            "farm_id",
            "unit_id",
            "client_message_id",
            "role",
            "text",
            "source_article_ids",
            "is_truncated",
            "created_at",
        ]


class ArticleSerializer(serializers.Serializer[Any]):
    id = serializers.CharField()
    title = serializers.CharField()
    topic = serializers.CharField()
    body = serializers.CharField(help_text="Markdown.")


class ArticleLibrarySerializer(serializers.Serializer[Any]):
    id = serializers.CharField()
    articles = ArticleSerializer(many=True)
