{% extends "console/page.html" %}
{% block page %}
  <header class="page-header">
    <div>
      <p class="overline-text">Step 2 of 2 · Nothing is saved yet</p>
      <h2 class="display">Preview of <em>{{ form.upload.file_name }}</em></h2>
    </div>
    <div class="cluster">
      <a class="pill" href="../">Choose another file</a>
      {% if batch.rows and batch.errors %}
        <button class="pill pill-primary" form="import" name="import" value="valid">Import only the valid rows</button>
      {% elif batch.rows %}
        <button class="pill pill-primary" form="import" name="import" value="all">Import {{ batch.rows|length|floatformat:"g" }} row{{ batch.rows|pluralize }}</button>
      {% endif %}
    </div>
  </header>

  {# Each change submits the form, so the preview always shows what the import button would save. #}
  <form method="post" id="import" class="panel stack" novalidate x-data x-on:change="$el.requestSubmit()">
    {% csrf_token %}
    <h2 class="heading">Columns</h2>
    {{ form.non_field_errors }}
    <div class="field-grid">
      {% for field in form.get_column_fields %}{% include "console/field.html" %}{% endfor %}
      {% for field in form.get_option_fields %}{% include "console/field.html" %}{% endfor %}
    </div>
  </form>

  {% if batch %}
    <div class="tiles">
      {% for noun, count in batch.added_counts.items %}
        <p class="panel"><span class="display">{{ count|floatformat:"g" }}</span> <span class="muted">New {{ noun }}{{ count|pluralize }}</span></p>
      {% endfor %}
      <p class="panel"><span class="display">{{ batch.reused_place_count|floatformat:"g" }}</span> <span class="muted">Reused place{{ batch.reused_place_count|pluralize }}</span></p>
      <p class="panel"><span class="display">{{ batch.invalid_row_count|floatformat:"g" }}</span> <span class="muted">Invalid row{{ batch.invalid_row_count|pluralize }}</span></p>
    </div>
  {% endif %}
  {% if row_errors %}{% include "console/imports/invalid_rows.html" %}{% endif %}
  {% if rows %}{% include "console/imports/valid_rows.html" %}{% endif %}
{% endblock %}
