{% extends "console/page.html" %}
{% load static %}
{% block extrahead %}
  {{ block.super }}
  <link rel="stylesheet" href="{% static 'console/review.css' %}">
  <script type="module" src="{% static 'console/review.js' %}"></script>
{% endblock %}
{% block page %}
  <header>
    <p class="overline-text">Step 2 of 2 · {{ region }}</p>
    <h2 class="display">Check each <em>place</em></h2>
  </header>
  <form method="post" action="{% url 'console:save' %}" id="review" novalidate data-candidates-url="{% url 'console:candidates' %}">
    {% csrf_token %}
    {{ chapters.management_form }}
    <div class="split">
      <section class="panel stack review-details" aria-label="Video">
        {% include "console/picture.html" with url=details.thumbnail_url.value %}
        <a class="link" href="{{ watch_url }}" target="_blank" rel="noreferrer">Watch on YouTube</a>
        <p class="muted">Places are matched in <strong>{{ region }}</strong>. For another region, go back and choose it.</p>
        {% for field in details.hidden_fields %}{{ field }}{{ field.errors }}{% endfor %}
        {% for field in details.visible_fields %}{% include "console/field.html" %}{% endfor %}
      </section>
      <section class="stack" aria-label="Chapters">
        {{ chapters.non_form_errors }}
        {% if not chapters.forms %}
          <p class="notice">The description has no chapters. Add one for each place in the video.</p>
        {% endif %}
        <ol class="options" id="chapters">
          {% for form in chapters %}{% include "console/from_description/chapter.html" %}{% endfor %}
        </ol>
        <div class="cluster"><button type="button" class="pill" id="add-chapter">Add a chapter</button></div>
      </section>
    </div>
    <footer class="panel review-footer">
      <div class="cluster">
        <strong id="progress" role="status"></strong>
        <button type="button" class="link" id="untick-unmatched">Untick the rest</button>
      </div>
      <div class="cluster">
        <button class="pill" name="draft">Save as draft</button>
        <button class="pill pill-primary" name="publish">Publish</button>
      </div>
    </footer>
  </form>
  <template id="chapter-template">{% include "console/from_description/chapter.html" with form=chapters.empty_form %}</template>
{% endblock %}
