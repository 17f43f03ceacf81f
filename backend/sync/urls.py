from django.urls import path
from django.views.decorators.cache import never_cache
from django.views.decorators.gzip import gzip_page

from sync import views

urlpatterns = [
    path("push", gzip_page(views.PushView.as_view())),
    path("pull", never_cache(gzip_page(views.PullView.as_view()))),
    path("revisions", never_cache(gzip_page(views.RevisionsView.as_view()))),
]
