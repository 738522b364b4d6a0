from django.urls import path

from seenthere.core import views

urlpatterns = [
    path("health", views.check_health),
    path("media/<path:name>", views.serve_media),
]
