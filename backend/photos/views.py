from uuid import UUID

from django.db.models.fields.files import FieldFile
from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.sessions import get_authenticated_user
from common.serializers import describe_errors
from photos.models import Photo
from photos.services import MAX_PHOTO_BYTES, store_photo

JPEG_RESPONSES = {(200, "image/jpeg"): OpenApiTypes.BINARY} | describe_errors(401, 404)


class PhotoView(APIView):
    @extend_schema(operation_id="getPhoto", responses=JPEG_RESPONSES)
    def get(self, request: Request, id: UUID) -> HttpResponse:
        """Return the photo."""
        return _build_jpeg_response(_get_own_photo(request, id).image)

    @extend_schema(
        operation_id="uploadPhoto",
        request={"application/octet-stream": OpenApiTypes.BINARY},
        responses={204: None, **describe_errors(400, 401, 404, 413)},
    )
    def put(self, request: Request, id: UUID) -> Response:
        """Store a JPEG, PNG or WebP image. The Content-Type header is ignored."""
        content = request.read(MAX_PHOTO_BYTES + 1)
        store_photo(user=get_authenticated_user(request), photo_id=id, content=content)
        return Response(status=status.HTTP_204_NO_CONTENT)


class ThumbnailView(APIView):
    @extend_schema(operation_id="getPhotoThumbnail", responses=JPEG_RESPONSES)
    def get(self, request: Request, id: UUID) -> HttpResponse:
        """Return the thumbnail, or the photo until the worker has made one."""
        photo = _get_own_photo(request, id)
        return _build_jpeg_response(photo.thumbnail or photo.image)


def _get_own_photo(request: Request, photo_id: UUID) -> Photo:
    try:
        return Photo.objects.get(farm__owner=get_authenticated_user(request), photo_id=photo_id)
    except Photo.DoesNotExist as error:
        raise NotFound from error


def _build_jpeg_response(file: FieldFile) -> HttpResponse:
    headers = {"Cache-Control": "private, max-age=86400", "Vary": "Authorization"}
    try:
        with file.open():
            return HttpResponse(file.read(), content_type="image/jpeg", headers=headers)
    except FileNotFoundError as error:
        raise NotFound from error
