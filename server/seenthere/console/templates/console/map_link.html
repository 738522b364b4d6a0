{% load console %}
<a class="link" href="{{ place|map_url }}" target="_blank" rel="noreferrer" aria-label="Map of {{ place.name }}">Map</a>
