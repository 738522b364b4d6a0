{% load console %}
{% if original %}
  <section class="panel preview split" aria-label="Preview">
    <div class="content-card">
      {% include "console/picture.html" with url=original.get_thumbnail_url %}
      <p class="overline-text">{{ original.region }} · {{ original.get_trip_length_display }} · {{ original.moods|join:", " }}</p>
      <h2 class="heading">{{ original.title }}</h2>
      <div class="cluster">
        {% include "console/status.html" with item=original %}
        <span class="muted">{{ original.creator_name }}</span>
        {% if original|watch_url %}
          <a class="link" href="{{ original|watch_url }}" target="_blank" rel="noreferrer">Watch on YouTube</a>
        {% endif %}
      </div>
    </div>
    <ol class="rows" aria-label="Timeline">
      {% for row in original.video_places.select_related %}
        <li>
          {% if original|watch_url %}
            <a class="timestamp link" href="{{ original|watch_url:row.start_sec }}" target="_blank" rel="noreferrer">{{ row.start_sec|timestamp }}</a>
          {% else %}
            <span class="timestamp">{{ row.start_sec|timestamp }}</span>
          {% endif %}
          {% include "console/place_summary.html" with place=row.place %}
          {% if row.place|is_outside:original.region %}<span class="badge badge-warning">Outside {{ original.region }}</span>{% endif %}
          {% include "console/map_link.html" with place=row.place %}
        </li>
      {% empty %}
        <li class="muted">No places yet. Add them under Timeline, at the bottom of this page.</li>
      {% endfor %}
    </ol>
  </section>
{% else %}
  <p class="notice preview">
    Does the video’s description list its places?
    <a class="link" href="{% url 'console:paste' %}">Paste it</a>, and most of this form is filled in for you.
  </p>
{% endif %}
