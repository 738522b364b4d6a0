{% load console %}
{% for candidate in result.candidates %}
  <div class="option">
    <label>
      <input type="radio" name="{{ field_name }}" value="{{ candidate.choice }}" {% if candidate.choice == result.selected_choice %}checked{% endif %}>
      {% include "console/place_summary.html" with place=candidate.place %}
    </label>
    {% if candidate.is_in_catalog %}
      <span class="badge badge-positive">In the catalog</span>
    {% elif candidate.place|is_outside:region %}
      <span class="badge badge-warning">Outside {{ region }}</span>
    {% else %}
      <span class="badge">From the map</span>
    {% endif %}
    {% include "console/map_link.html" with place=candidate.place %}
  </div>
{% endfor %}
{% if result.has_geocoder_failed %}
  <p class="notice">The map search is not answering. Search again, or enter coordinates.</p>
{% elif result.has_searched_map and not result.candidates %}
  <p class="muted">Nothing found. Try another name or an address, or enter coordinates.</p>
{% endif %}
