{% extends "console/page.html" %}
{% block page %}
  <header class="narrow">
    <p class="overline-text">Step 1 of 2</p>
    <h2 class="display">{{ title }} <em>from a spreadsheet</em></h2>
    <p class="muted">{{ introduction }}</p>
  </header>
  <form method="post" enctype="multipart/form-data" class="panel stack narrow">
    {% csrf_token %}
    {% include "console/field.html" with field=form.file %}
    {% regroup form.columns by is_required as column_groups %}
    {% for is_required, columns in column_groups %}
      <div class="field">
        <strong>{{ is_required|yesno:"Required,Optional" }} columns</strong>
        <ul class="chips">{% for column in columns %}<li class="badge">{{ column.name }}</li>{% endfor %}</ul>
      </div>
    {% endfor %}
    <p class="muted">Columns can be in any order. Common English and Korean headers are recognised, and you can choose the others in the preview.</p>
    <div class="cluster"><button class="pill pill-primary">Preview</button></div>
  </form>
{% endblock %}
