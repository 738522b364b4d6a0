{% extends "core/page.html" %}
{% load static %}

{% block head %}
  <link rel="stylesheet" href="{% static 'magazine/article.css' %}">
{% endblock %}
