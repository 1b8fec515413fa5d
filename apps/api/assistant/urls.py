from django.urls import path

from assistant.views import AssistantView, ChatHistoryView

urlpatterns = [
    path("assistant", AssistantView.as_view()),
    path("farms/<uuid:farm_id>/chat-messages", ChatHistoryView.as_view()),
]
