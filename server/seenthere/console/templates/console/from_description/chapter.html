<li class="panel chapter" aria-label="{{ form.name.value|default:'New chapter' }}" data-field="{{ form.choice.html_name }}">
  <div class="chapter-fields">
    <label class="chapter-toggle">{{ form.is_included }}</label>
    {% include "console/field.html" with field=form.start_sec %}
    {% include "console/field.html" with field=form.name %}
    {% include "console/field.html" with field=form.address %}
    <button type="button" class="pill" data-search>Search</button>
  </div>
  <div class="chapter-places options" role="group" aria-label="Place">
    {{ form.choice.errors }}
    <div class="options" data-candidates>
      {% include "console/from_description/candidates.html" with result=form.list_candidates field_name=form.choice.html_name %}
    </div>
    <p class="muted" role="status"></p>
    <label class="manual-choice muted">
      <input type="radio" name="{{ form.choice.html_name }}" value="manual" {% if form.choice.value == "manual" %}checked{% endif %}>
      New place at coordinates
    </label>
    <div class="new-place">
      <div class="new-place-coordinates">{% include "console/field.html" with field=form.coordinates %}</div>
      {% include "console/field.html" with field=form.category %}
    </div>
  </div>
</li>
