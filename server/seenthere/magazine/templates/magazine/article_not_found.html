{% extends "magazine/base.html" %}

{% block title %}Story not found · SeenThere{% endblock %}

{% block content %}
  <main class="article not-found">
    <p class="overline">SeenThere magazine</p>
    <h1>This story is <em>no longer here</em></h1>
    <p class="summary">Go back to the magazine for something else to read.</p>
  </main>
{% endblock %}
