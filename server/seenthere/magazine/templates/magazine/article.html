{% extends "magazine/base.html" %}

{% block title %}{{ article.title }} · SeenThere{% endblock %}

{% block content %}
  <main class="article">
    <header>
      <img class="cover" src="{{ article.cover.url }}" alt="">
      <p class="overline">Article{% if article.region %} · {{ article.region.name }}{% endif %}</p>
      <h1>{{ article.title }}</h1>
      {% if article.summary %}<p class="summary">{{ article.summary }}</p>{% endif %}
      <p class="overline dateline">
        <time datetime="{{ article.published_at|date:'Y-m-d' }}">{{ article.published_at|date:"j M Y" }}</time>
        · {{ reading_minutes }} min read
      </p>
    </header>
    <article>{{ body }}</article>
    <footer class="overline">SeenThere magazine</footer>
  </main>
{% endblock %}
