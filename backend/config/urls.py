from django.urls import include, path

from common.views import HealthView

urlpatterns = [
    path("auth/", include("accounts.urls")),
    path("sync/", include("sync.urls")),
    path("photos/", include("photos.urls")),
    path("health", HealthView.as_view()),
]

handler400 = "common.views.handle_bad_request"
handler404 = "common.views.handle_not_found"
