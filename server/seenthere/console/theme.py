"""Unfold's settings. The Django settings import this module, so it imports no model."""

from collections.abc import Callable
from typing import Any

from django.http import HttpRequest
from django.templatetags.static import static
from django.urls import reverse_lazy


def _defer_static_url(path: str) -> Callable[[HttpRequest], str]:
    return lambda _request: static(path)


def _build_link(title: str, icon: str, route_name: str, permission: str) -> dict[str, Any]:
    return {
        "title": title,
        "icon": icon,
        "link": reverse_lazy(route_name),
        "permission": lambda request: request.user.has_perm(permission),
    }


def _build_list_link(title: str, icon: str, model_label: str) -> dict[str, Any]:
    app_label, model_name = model_label.split(".")
    route_name = f"admin:{app_label}_{model_name}_changelist"
    return _build_link(title, icon, route_name, f"{app_label}.view_{model_name}")


NAVIGATION = [
    {
        "items": [
            {"title": "Dashboard", "icon": "home", "link": reverse_lazy("admin:index")},
            _build_list_link("Accounts", "group", "accounts.user"),
        ],
    },
    {
        "title": "Content",
        "items": [
            _build_list_link("Videos", "smart_display", "catalog.video"),
            _build_list_link("Places", "location_on", "catalog.place"),
            _build_list_link("Popular spots", "local_fire_department", "catalog.popularspot"),
            _build_list_link("Regions", "map", "catalog.region"),
            _build_list_link("Magazine", "auto_stories", "magazine.article"),
        ],
    },
    {
        "title": "Add",
        "items": [
            _build_link(
                "Video from description", "content_paste", "console:paste", "catalog.add_video"
            ),
            _build_link(
                "Import videos", "video_library", "console:import-videos", "catalog.add_video"
            ),
            _build_link(
                "Import places", "upload_file", "console:import-places", "catalog.add_place"
            ),
        ],
    },
]

# The app's colour tokens, spread over the scales that Unfold expects.
COLORS = {
    "base": {
        "50": "#FBF7EF",
        "100": "#F2EBDD",
        "200": "#E6DCCB",
        "300": "#D9CDB8",
        "400": "#BBAD98",
        "500": "#6B5E52",
        "600": "#54473B",
        "700": "#3D3024",
        "800": "#30251B",
        "900": "#231A13",
        "950": "#17110C",
    },
    "primary": {
        "50": "#FCF4EE",
        "100": "#F6E3D7",
        "200": "#F1CDB8",
        "300": "#EBB497",
        "400": "#E8A685",
        "500": "#E59A76",
        "600": "#A94B29",
        "700": "#8C3D21",
        "800": "#6F321D",
        "900": "#552A1B",
        "950": "#3E2519",
    },
}

UNFOLD = {
    "SITE_TITLE": "SeenThere",
    "SITE_HEADER": "SeenThere",
    "SITE_SUBHEADER": "Editor console",
    "SITE_URL": None,
    "SITE_ICON": _defer_static_url("core/icon.png"),
    "SITE_FAVICONS": [{"rel": "icon", "href": _defer_static_url("core/icon.png")}],
    "LOGIN": {"image": _defer_static_url("console/sign-in.webp")},
    "STYLES": [
        _defer_static_url("core/theme.css"),
        _defer_static_url("console/theme.css"),
        _defer_static_url("console/layout.css"),
        _defer_static_url("console/components.css"),
        _defer_static_url("console/controls.css"),
    ],
    "BORDER_RADIUS": "10px",
    "COLORS": COLORS,
    "DASHBOARD_CALLBACK": "seenthere.console.dashboard.extend_dashboard_context",
    "SIDEBAR": {"navigation": NAVIGATION},
}
