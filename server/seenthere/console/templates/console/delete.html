{% extends "console/page.html" %}
{% load admin_urls %}
{% block page %}
  {% with objects=deleted_objects|default:queryset %}
    <form method="post" class="panel stack narrow">
      {% csrf_token %}
      <input type="hidden" name="post" value="yes">
      <input type="hidden" name="action" value="delete_selected">
      <h2 class="heading">
        Delete {% if objects|length == 1 %}this {{ opts.verbose_name }}{% else %}{{ objects|length }} {{ opts.verbose_name_plural }}{% endif %}?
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
        {% for item in objects %}
          <li><strong>{{ item }}</strong><input type="hidden" name="_selected_action" value="{{ item.pk }}"></li>
        {% endfor %}
      </ul>
      <div class="cluster">
        <button class="pill pill-destructive">Delete</button>
        <a class="pill" href="{% url opts|admin_urlname:'changelist' %}">Cancel</a>
      </div>
    </form>
  {% endwith %}
{% endblock %}
