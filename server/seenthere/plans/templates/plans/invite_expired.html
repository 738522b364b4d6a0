{% extends "plans/invite_layout.html" %}

{% block head %}
  {{ block.super }}
  {# Chat apps keep the first preview, and the link of a plan made offline starts to work later. #}
  <meta property="og:title" content="Join a trip plan on SeenThere">
{% endblock %}

{% block title %}Invite expired · SeenThere{% endblock %}

{% block details %}
  <h1>Invite expired</h1>
  <p>This link no longer opens a plan. Ask your friend to send you a new one.</p>
  <p class="notice">Was the plan only just made? Its link works as soon as your friend’s phone is back online.</p>
{% endblock %}
