from assistant.history import CHAT_MESSAGE_ENTITY
from assistant.library import load_articles
from assistant.models import ChatMessage
from assistant.serializers import ArticleLibrarySerializer, ArticleSerializer, ChatMessageSerializer
from sync.entities import Record, ReferenceEntity, SyncEntity


class ChatMessageEntity(SyncEntity[ChatMessage]):
    name = CHAT_MESSAGE_ENTITY
    serializer_class = ChatMessageSerializer
    queryset = ChatMessage.objects.select_related("membership")


class ArticleLibraryEntity(ReferenceEntity):
    name = "articleLibrary"
    serializer_class = ArticleLibrarySerializer

    def build_record(self) -> Record:
        return {"articles": [dict(ArticleSerializer(article).data) for article in load_articles().values()]}


SYNC_ENTITIES = [ChatMessageEntity(), ArticleLibraryEntity()]
