{% extends "plans/invite_layout.html" %}

{% block title %}Too many tries · SeenThere{% endblock %}

{% block details %}
  <h1>Too many tries</h1>
  <p>A lot of invites were opened from your network. Try this link again in {{ wait_minutes }} minute{{ wait_minutes|pluralize }}.</p>
{% endblock %}
