from uuid import UUID

from django.http import FileResponse
from django.shortcuts import get_object_or_404
from djangorestframework_camel_case.parser import CamelCaseMultiPartParser
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from common.negotiation import FirstRendererNegotiation
from common.parsers import reject_oversized_upload
from common.serializers import validate_input
from farms.permissions import Permission, get_permitted_unit
from field_logs.models import Photo
from field_logs.photos import MAX_PHOTO_BYTE_COUNT, store_photo
from field_logs.serializers import PhotoSerializer, PhotoUploadSerializer


class PhotoUploadView(APIView):
    parser_classes = [CamelCaseMultiPartParser]

    @extend_schema(
        operation_id="upload_photo", request=PhotoUploadSerializer, responses={201: PhotoSerializer}
    )
    def post(self, request: Request) -> Response:
        reject_oversized_upload(request, MAX_PHOTO_BYTE_COUNT)
        fields = validate_input(PhotoUploadSerializer, request.data)
        user = get_request_user(request)
        unit = get_permitted_unit(user, fields["unit_id"], Permission.WRITE_OWN_LOG_ENTRIES)
        photo = store_photo(unit, fields["id"], fields["file"])
        return Response(PhotoSerializer(photo).data, status=status.HTTP_201_CREATED)


class PhotoView(APIView):
    content_negotiation_class = FirstRendererNegotiation

    @extend_schema(operation_id="get_photo", responses={(200, "image/*"): OpenApiTypes.BINARY})
    def get(self, request: Request, photo_id: UUID) -> FileResponse:
        photo = get_object_or_404(Photo, id=photo_id)
        get_permitted_unit(get_request_user(request), photo.unit_id, Permission.READ_FARM)
        headers = {"Cache-Control": "private, max-age=31536000, immutable", "Vary": "Authorization"}
        try:
            return FileResponse(photo.file.open(), headers=headers)
        except FileNotFoundError as error:
            # The photo was deleted just now, or after the backup from which the database was restored.
            raise NotFound from error
