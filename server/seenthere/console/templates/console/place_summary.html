{% include "console/summary.html" with title=place.name subtitle=place.address category=place.category %}
