{% extends "admin/base_site.html" %}
{% load static %}
{% block extrahead %}
  {{ block.super }}
  <script type="module" src="{% static 'console/submission.js' %}"></script>
{% endblock %}
{% block content %}
  <div class="console-page">{% block page %}{% endblock %}</div>
{% endblock %}
