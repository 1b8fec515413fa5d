from django.urls import include, path

urlpatterns = [
    path("", include("accounts.urls")),
    path("", include("alerts.urls")),
    path("", include("assistant.urls")),
    path("", include("farms.urls")),
    path("", include("field_logs.urls")),
    path("", include("risk.urls")),
    path("", include("sync.urls")),
    path("", include("weather.urls")),
]

handler404 = "common.errors.handle_unknown_route"
handler500 = "common.errors.handle_server_error"
