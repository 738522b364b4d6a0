{% load console %}
<section class="panel preview split" aria-label="Preview">
  <div class="content-card">
    <span class="pin pin-{{ place.category }}" aria-hidden="true"></span>
    <p class="overline-text">{{ place.region|default:"No region" }} · {{ place.get_category_display }}</p>
    <h2 class="heading">{{ place.name }}</h2>
    {% if place.local_name %}<p>{{ place.local_name }}</p>{% endif %}
    <p class="muted">{{ place.address }}</p>
    <div class="cluster">
      {% include "console/map_link.html" %}
      {% if place.spot_score is None %}
        <a class="link" href="{% url 'admin:catalog_popularspot_add' %}?place={{ place.pk }}">Make it a popular spot</a>
      {% else %}
        <a class="badge badge-warning" href="{% url 'admin:catalog_popularspot_change' place.pk %}">Popular spot, score {{ place.spot_score }}</a>
      {% endif %}
    </div>
  </div>
  <ul class="rows" aria-label="Videos">
    {% for row in place|appearances %}
      <li>
        <a href="{% url 'admin:catalog_video_change' row.video_id %}">
          {% include "console/summary.html" with title=row.video.title subtitle=row.video.creator_name image_url=row.video.get_thumbnail_url %}
        </a>
        <span class="timestamp">{{ row.start_sec|timestamp }}</span>
      </li>
    {% empty %}
      <li class="muted">No published video shows this place yet.</li>
    {% endfor %}
  </ul>
</section>
