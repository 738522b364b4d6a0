"""The production routes, and stand-ins for the outside services that the server calls."""

from django.contrib.staticfiles.views import serve
from django.urls import include, path

from config.urls import handler400, handler404, handler500
from devserver.geocoder import search_photon
from devserver.oembed import show_oembed

__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]

urlpatterns = [
    path("dev/geocoder/api", search_photon),
    path("dev/oembed", show_oembed),
    path("static/<path:path>", serve, {"insecure": True}),
    path("", include("config.urls")),
]
