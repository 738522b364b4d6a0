{% if original %}{% include "console/previews/place_card.html" with place=original %}{% endif %}
