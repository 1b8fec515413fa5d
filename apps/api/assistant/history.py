"""A user's stored questions and answers."""

from datetime import timedelta
from uuid import UUID

from django.db import transaction

from accounts.models import User
from assistant.models import ChatMessage, ChatRole
from assistant.questions import Question
from sync.feed import create_tombstones, lock_scopes, record_changes

CHAT_MESSAGE_ENTITY = "chatMessage"
RECENT_EXCHANGE_COUNT = 2
# An older answer describes weather and advice that no longer hold.
RECENT_EXCHANGE_MAX_AGE = timedelta(hours=12)


def find_answer(question: Question) -> ChatMessage | None:
    return ChatMessage.objects.filter(
        user=question.user, client_message_id=question.client_message_id, role=ChatRole.ASSISTANT
    ).first()


def list_recent_messages(question: Question) -> list[ChatMessage]:
    """Return the last exchanges about the same unit or farm, oldest first, with alternating roles."""
    messages = ChatMessage.objects.filter(
        user=question.user, membership=question.membership, unit=question.unit
    )
    answers = list(
        messages.filter(
            role=ChatRole.ASSISTANT, created_at__gte=question.asked_at - RECENT_EXCHANGE_MAX_AGE
        ).order_by("-created_at")[:RECENT_EXCHANGE_COUNT]
    )
    questions = messages.filter(
        role=ChatRole.USER, client_message_id__in=[answer.client_message_id for answer in answers]
    )
    answers_by_id = {answer.client_message_id: answer for answer in answers}
    return [
        message
        for earlier_question in questions.order_by("created_at")
        for message in (earlier_question, answers_by_id[earlier_question.client_message_id])
    ]


@transaction.atomic
def store_exchange(
    question: Question, answer_text: str, source_article_ids: list[str], *, is_truncated: bool
) -> ChatMessage:
    """Store the question with its answer and return the answer, or that of a retry that finished first."""
    if question.membership:
        lock_scopes([question.membership.farm_id])
    lock_scopes([question.user.id])
    if stored_answer := find_answer(question):
        return stored_answer

    shared_fields = {
        "user": question.user,
        "membership": question.membership,
        "unit": question.unit,
        "client_message_id": question.client_message_id,
    }
    question_message = ChatMessage.objects.create(
        **shared_fields, role=ChatRole.USER, text=question.text, created_at=question.asked_at
    )
    answer = ChatMessage.objects.create(
        **shared_fields,
        role=ChatRole.ASSISTANT,
        text=answer_text,
        source_article_ids=source_article_ids,
        is_truncated=is_truncated,
    )
    record_changes(question.user.id, CHAT_MESSAGE_ENTITY, [question_message.id, answer.id])
    return answer


@transaction.atomic
def delete_farm_history(user: User, farm_id: UUID) -> None:
    lock_scopes([user.id])
    messages = ChatMessage.objects.filter(user=user, membership__farm_id=farm_id)
    create_tombstones(user.id, CHAT_MESSAGE_ENTITY, messages.values_list("id", flat=True))
    messages.delete()
