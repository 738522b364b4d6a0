<div class="field">
  {% if field.use_fieldset %}
    <fieldset><legend>{{ field.label }}</legend>{{ field }}</fieldset>
  {% else %}
    <label for="{{ field.id_for_label }}">{{ field.label }}</label>
    {{ field }}
  {% endif %}
  {{ field.errors }}
  {% if field.help_text %}
    <p class="muted" id="{{ field.auto_id }}_helptext">{{ field.help_text }}</p>
  {% endif %}
</div>
