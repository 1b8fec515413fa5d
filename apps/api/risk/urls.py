from django.urls import path

from risk.views import HealthView, UnitRiskView

urlpatterns = [
    path("health", HealthView.as_view()),
    path("units/<uuid:unit_id>/risk", UnitRiskView.as_view()),
]
