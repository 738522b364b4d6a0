<span class="summary">
  {% if category %}
    <span class="pin pin-{{ category }}" aria-hidden="true"></span>
  {% else %}
    {% include "console/picture.html" with url=image_url %}
  {% endif %}
  <span class="summary-text"><strong>{{ title }}</strong> <span class="muted">{{ subtitle }}</span></span>
</span>
