from django.contrib import admin
from django.urls import path

from seenthere.console.from_description import views as description_views
from seenthere.console.imports import views as import_views
from seenthere.console.imports.forms import CatalogImportForm, PlaceImportForm

app_name = "console"
require_staff = admin.site.admin_view

urlpatterns = [
    path("from-description/", require_staff(description_views.paste_description), name="paste"),
    path("from-description/save/", require_staff(description_views.save_review), name="save"),
    path(
        "from-description/candidates/",
        require_staff(description_views.show_candidates),
        name="candidates",
    ),
]

for slug, form_class in {"videos": CatalogImportForm, "places": PlaceImportForm}.items():
    arguments = {"form_class": form_class}
    urlpatterns += [
        path(
            f"import/{slug}/", require_staff(import_views.upload_file), arguments, f"import-{slug}"
        ),
        path(
            f"import/{slug}/<uuid:upload_id>/", require_staff(import_views.preview_file), arguments
        ),
    ]
