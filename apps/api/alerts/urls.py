from django.urls import path

from alerts.views import PushTokenView

urlpatterns = [path("push-tokens", PushTokenView.as_view())]
