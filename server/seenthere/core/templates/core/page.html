{% load static %}<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>{% block title %}SeenThere{% endblock %}</title>
    <link rel="icon" href="{% static 'core/icon.png' %}">
    <link rel="stylesheet" href="{% static 'core/theme.css' %}">
    <link rel="stylesheet" href="{% static 'core/page.css' %}">
    {% block head %}{% endblock %}
  </head>
  <body>
    {% block content %}{% endblock %}
  </body>
</html>
