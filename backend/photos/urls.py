from django.urls import path

from photos import views

urlpatterns = [
    path("<uuid:id>", views.PhotoView.as_view()),
    path("<uuid:id>/thumbnail", views.ThumbnailView.as_view()),
]
