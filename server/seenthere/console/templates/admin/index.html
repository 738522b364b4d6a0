{% extends "console/page.html" %}
{% load admin_urls %}
{% block page %}
  {% if not perms.catalog %}
    <p class="notice">This account cannot edit anything yet. Ask an administrator to add it to the Editors group.</p>
  {% else %}
    <header class="page-header">
      <div>
        <p class="overline-text">Editor console</p>
        <h2 class="display">What will travellers <em>see next?</em></h2>
      </div>
      <div class="cluster">
        <a class="pill" href="{% url 'admin:magazine_article_add' %}">Write for the magazine</a>
        <a class="pill pill-primary" href="{% url 'console:paste' %}">Add a video</a>
      </div>
    </header>

    <div class="tiles">
      {% for label, count, options in totals %}
        <a class="panel" href="{% url options|admin_urlname:'changelist' %}">
          <span class="display">{{ count|floatformat:"g" }}</span>
          <span class="muted">{{ label }}</span>
        </a>
      {% endfor %}
    </div>

    <div class="split">
      <section class="panel stack">
        <h2 class="heading">Needs attention</h2>
        <ul class="rows">
          {% for rule, count in attention %}
            <li>
              {% if count %}
                <a class="link" href="{{ rule.get_list_url }}">{{ rule.label }}</a>
                <span class="badge badge-warning">{{ count|floatformat:"g" }}</span>
              {% else %}
                <span class="muted">{{ rule.label }}</span>
                <span class="badge badge-positive">None</span>
              {% endif %}
            </li>
          {% endfor %}
        </ul>
      </section>
      <section class="panel stack">
        <div>
          <h2 class="heading">Videos by mood</h2>
          <p class="muted">In the most popular regions. A zero is a search that finds nothing.</p>
        </div>
        <div class="table-frame">
          <table class="data-table coverage">
            <thead><tr><th>Region</th>{% for label in mood_labels %}<th>{{ label }}</th>{% endfor %}</tr></thead>
            <tbody>
              {% for row in coverage %}
                <tr>
                  <td><strong>{{ row.region }}</strong></td>
                  {% for mood, count in row.video_count_by_mood.items %}
                    <td>
                      {% if count %}
                        <a class="badge badge-positive" href="{% url 'admin:catalog_video_changelist' %}?region__id__exact={{ row.region.pk }}&amp;mood={{ mood }}">{{ count }}</a>
                      {% else %}
                        <span class="badge badge-warning">0</span>
                      {% endif %}
                    </td>
                  {% endfor %}
                </tr>
              {% empty %}
                <tr><td colspan="7"><a class="link" href="{% url 'admin:catalog_region_add' %}">Add the first region</a></td></tr>
              {% endfor %}
            </tbody>
          </table>
        </div>
      </section>
    </div>

    {% if recent_videos %}
      <section class="stack">
        <h2 class="heading">Newest videos</h2>
        <div class="tiles">
          {% for video in recent_videos %}
            <a class="content-card" href="{% url 'admin:catalog_video_change' video.pk %}">
              {% include "console/picture.html" with url=video.get_thumbnail_url %}
              <span class="overline-text">{{ video.region }} · {{ video.place_count }} place{{ video.place_count|pluralize }}</span>
              <strong>{{ video.title }}</strong>
            </a>
          {% endfor %}
        </div>
      </section>
    {% endif %}
  {% endif %}
{% endblock %}
