from django.urls import path

from field_logs.views import PhotoUploadView, PhotoView

urlpatterns = [
    path("photos", PhotoUploadView.as_view()),
    path("photos/<uuid:photo_id>", PhotoView.as_view()),
]
