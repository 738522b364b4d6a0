{% extends "plans/invite_layout.html" %}
{% load static %}

{% block title %}{{ invite.title }} · SeenThere{% endblock %}

{% block head %}
  {{ block.super }}
  <meta property="og:title" content="{{ inviter_name }} invited you to {{ invite.title }}">
  <meta property="og:description" content="{{ summary }}">
  <meta property="og:url" content="{{ page_url }}">
  <script src="{% static 'plans/invite.js' %}" defer></script>
{% endblock %}

{% block details %}
  <p class="avatar" aria-hidden="true">{{ inviter_name|first|upper }}</p>
  <p class="overline">{{ inviter_name }} invited you to</p>
  <h1{% if invite.title|length > 20 %} class="long"{% endif %}>{{ invite.title }}</h1>
  <p>{{ summary }}</p>
  {% if invite.is_full %}
    <p class="notice">This plan is full. Only its members can open it.</p>
  {% endif %}

  <a class="button" href="{{ app_url }}">Open app</a>
  <div class="code-row">
    <code id="invite-code">{{ code }}</code>
    <button id="copy-code" type="button" aria-live="polite">Copy code</button>
  </div>
  <p class="hint">Or open SeenThere, go to Plans and choose “Join with a code”.</p>
{% endblock %}
