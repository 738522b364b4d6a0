{% if original %}
  <section class="panel preview split" aria-label="Preview">
    <div class="content-card">
      {% include "console/picture.html" with url=original.get_cover_url %}
      <p class="overline-text">No. {{ original.popularity_rank }} · Region briefing</p>
      <h2 class="heading">{{ original.name }}</h2>
      <div class="cluster">
        <a class="link" href="{% url 'admin:catalog_video_changelist' %}?region__id__exact={{ original.pk }}">{{ original.video_count }} video{{ original.video_count|pluralize }}</a>
        <a class="link" href="{% url 'admin:catalog_place_changelist' %}?region__id__exact={{ original.pk }}">{{ original.place_count }} place{{ original.place_count|pluralize }}</a>
      </div>
    </div>
    <ol class="rows" aria-label="Top attractions">
      {% for place in original.places.in_catalog.order_by_popularity|slice:":5" %}
        <li>{% include "console/place_summary.html" %}{% include "console/map_link.html" %}</li>
      {% empty %}
        <li class="muted">No places yet. The briefing lists this region’s most popular ones.</li>
      {% endfor %}
    </ol>
  </section>
{% endif %}
