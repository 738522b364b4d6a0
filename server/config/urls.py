from django.contrib import admin
from django.urls import include, path

from seenthere.accounts.console_login import log_in_to_console

urlpatterns = [
    path("", include("seenthere.accounts.urls")),
    path("", include("seenthere.plans.urls")),
    path("", include("seenthere.catalog.urls")),
    path("", include("seenthere.magazine.urls")),
    path("", include("seenthere.bookmarks.urls")),
    path("", include("seenthere.slot.urls")),
    path("", include("seenthere.geocoding.urls")),
    path("", include("seenthere.core.urls")),
    path("admin/login/", log_in_to_console),
    path("admin/", include("seenthere.console.urls")),
    path("admin/", admin.site.urls),
]

handler400 = "seenthere.core.error_responses.handle_bad_request"
handler404 = "seenthere.core.error_responses.handle_not_found"
handler500 = "seenthere.core.error_responses.handle_server_error"
