{% extends "console/page.html" %}
{% load console %}
{% block page %}
  <form method="post" class="panel stack narrow">
    {% csrf_token %}
    <input type="hidden" name="action" value="merge_selected">
    <h2 class="heading" id="merge-question">Which place do you want to keep?</h2>
    <p>
      It takes over the timeline rows and plan items of the others, and their highest popular spot
      score. The others leave the catalog. This cannot be undone.
    </p>
    {% if distance_km >= 1 %}
      <p class="notice">These places are up to {{ distance_km|floatformat:"1g" }} km apart. Check that they are the same place.</p>
    {% endif %}
    <div class="options" role="radiogroup" aria-labelledby="merge-question">
      {% for place in places %}
        <input type="hidden" name="_selected_action" value="{{ place.pk }}">
        <div class="option">
          <label>
            <input type="radio" name="survivor" value="{{ place.pk }}" {% if forloop.first %}checked{% endif %}>
            {% include "console/place_summary.html" %}
          </label>
          <span class="badge">{{ place.video_count }} video{{ place.video_count|pluralize }}</span>
          {% include "console/map_link.html" %}
        </div>
      {% endfor %}
    </div>
    <div class="cluster">
      <button class="pill pill-primary">Merge {{ places|length }} places</button>
      <a class="pill" href="{{ request.get_full_path }}">Cancel</a>
    </div>
  </form>
{% endblock %}
