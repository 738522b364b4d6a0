{% extends "core/page.html" %}
{% load static %}

{% block head %}
  <meta name="robots" content="noindex">
  <meta name="twitter:card" content="summary_large_image">
  <meta property="og:type" content="website">
  <meta property="og:site_name" content="SeenThere">
  <meta property="og:image" content="{{ cover_url }}">
  <link rel="stylesheet" href="{% static 'plans/invite.css' %}">
{% endblock %}

{% block content %}
  <main class="invite">
    <div class="cover"><img src="{{ cover_url }}" alt=""></div>
    <div class="details">{% block details %}{% endblock %}</div>
    <footer>
      <p class="wordmark">Seen<em>There</em></p>
      <p>Find the places in travel videos, and plan the trip together.</p>
    </footer>
  </main>
{% endblock %}
