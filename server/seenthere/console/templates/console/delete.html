{% extends "console/page.html" %}
{% load admin_urls %}
{% block page %}
  <form method="post" class="panel stack narrow">
    {% csrf_token %}
    <input type="hidden" name="post" value="yes">
    <input type="hidden" name="action" value="delete_selected">
    <h2 class="heading">
      Delete {% if queryset|length > 1 %}{{ queryset|length }} {{ opts.verbose_name_plural }}{% else %}this {{ opts.verbose_name }}{% endif %}?
    </h2>
    <p>
      {% if opts.model_name == "place" %}
        A deleted place leaves the catalog, every video’s timeline and the popular spots.
        Travellers who added it to a plan keep it there. If it is a duplicate, merge it instead.
      {% elif opts.model_name == "video" %}
        A deleted video loses its timeline and leaves travellers’ bookmarks. Its places stay in the
        catalog and in every plan. To hide a video for now, turn it into a draft instead.
      {% else %}
        A deleted item loses its cards and leaves travellers’ bookmarks. To hide it for now, turn
        it into a draft instead.
      {% endif %}
    </p>
    <ul class="rows">
      {% for item in queryset %}
        <li><strong>{{ item }}</strong><input type="hidden" name="_selected_action" value="{{ item.pk }}"></li>
      {% empty %}
        <li><strong>{{ object }}</strong></li>
      {% endfor %}
    </ul>
    <div class="cluster">
      <button class="pill pill-destructive">Delete</button>
      <a class="pill" href="{% url opts|admin_urlname:'changelist' %}">Cancel</a>
    </div>
  </form>
{% endblock %}
