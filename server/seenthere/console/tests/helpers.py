from io import BytesIO

from django.core.files.uploadedfile import SimpleUploadedFile
from django.urls import reverse
from PIL import Image


def get_admin_url(item, view_name):
    """`item` is an instance, or a model for the `changelist` and `add` views."""
    arguments = [] if view_name in ("changelist", "add") else [item.pk]
    options = item._meta
    return reverse(f"admin:{options.app_label}_{options.model_name}_{view_name}", args=arguments)


def run_action(client, action, items, **fields):
    data = {"action": action, "_selected_action": [item.pk for item in items], **fields}
    return client.post(get_admin_url(items[0], "changelist"), data, follow=True)


def build_formset_data(prefix, rows):
    data = {f"{prefix}-TOTAL_FORMS": len(rows), f"{prefix}-INITIAL_FORMS": 0}
    for index, row in enumerate(rows):
        data |= {f"{prefix}-{index}-{name}": value for name, value in row.items()}
    return data


def build_image(padding_byte_count=0):
    content = BytesIO()
    Image.new("RGB", (8, 8)).save(content, "PNG")
    return SimpleUploadedFile("image.png", content.getvalue() + bytes(padding_byte_count))
