from django.urls import path, re_path

from weather.consoles.views import receive_ambient_upload, receive_ecowitt_upload, receive_wunderground_upload
from weather.views.imports import StationImportViewSet
from weather.views.readings import StationReadingsView, UnitForecastView, UnitReadingsView
from weather.views.stations import StationViewSet

urlpatterns = [
    path("stations", StationViewSet.as_view({"post": "create"})),
    path(
        "stations/<uuid:station_id>", StationViewSet.as_view({"patch": "partial_update", "delete": "destroy"})
    ),
    path("stations/<uuid:station_id>/key", StationViewSet.as_view({"post": "replace_key"})),
    path("stations/<uuid:station_id>/imports", StationImportViewSet.as_view({"post": "create"})),
    path(
        "stations/<uuid:station_id>/imports/<uuid:import_id>",
        StationImportViewSet.as_view({"get": "retrieve"}),
    ),
    path("stations/<str:external_id>/readings", StationReadingsView.as_view()),
    path("units/<uuid:unit_id>/forecast", UnitForecastView.as_view()),
    path("units/<uuid:unit_id>/readings", UnitReadingsView.as_view()),
    re_path(r"^ingest/ecowitt/(?P<key>[0-9a-z]+)/?$", receive_ecowitt_upload),
    re_path(r"^ingest/ambient/(?P<key>[0-9a-z]{1,32})(?P<inline_query>.*)$", receive_ambient_upload),
    path("weatherstation/updateweatherstation.php", receive_wunderground_upload),
]
