{% if not item.is_published %}
  <span class="badge">Draft</span>
{% elif item.is_available is False %}
  <span class="badge badge-warning">Unavailable</span>
{% else %}
  <span class="badge badge-positive">Published</span>
{% endif %}
