from typing import Any

from django.contrib import admin
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render


def render_page(request: HttpRequest, template_name: str, **context: Any) -> HttpResponse:
    """Render a template with the console's sidebar, header and theme."""
    return render(request, template_name, admin.site.each_context(request) | context)
