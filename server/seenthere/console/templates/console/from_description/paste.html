{% extends "console/page.html" %}
{% block page %}
  <header class="narrow">
    <p class="overline-text">Step 1 of 2</p>
    <h2 class="display">Paste a video’s <em>link and description</em></h2>
    <p class="muted">Its chapters become the timeline. You check each place before anything is saved.</p>
  </header>
  <form method="post" class="panel stack narrow">
    {% csrf_token %}
    {% for field in form %}{% include "console/field.html" %}{% endfor %}
    <div class="cluster"><button class="pill pill-primary">Find the places</button></div>
  </form>
{% endblock %}
