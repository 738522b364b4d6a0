{% load console %}
<section class="panel stack">
  <h2 class="heading">{% if batch.rows|length > rows|length %}The first {{ rows|length }} valid rows{% else %}Valid rows{% endif %}</h2>
  <div class="table-frame">
    <table class="data-table">
      <thead>
        <tr>
          <th>Row</th>
          {% if rows.0.video %}<th>Video</th><th>Time</th>{% endif %}
          <th>Place</th><th>Region</th><th>Position</th><th>Result</th>
        </tr>
      </thead>
      <tbody>
        {% for row in rows %}
          <tr>
            <td class="timestamp">{{ row.row_number }}</td>
            {% if row.video %}
              <td>{% ifchanged row.video.pk %}{{ row.video.title|truncatechars:40 }}{% endifchanged %}</td>
              <td class="timestamp">{{ row.start_sec|timestamp }}</td>
            {% endif %}
            <td>{% include "console/place_summary.html" with place=row.place %}</td>
            <td>{{ row.place.region|default:"–" }}</td>
            <td><a class="timestamp link" href="{{ row.place|map_url }}" target="_blank" rel="noreferrer">{{ row.place.lat|floatformat:4 }}, {{ row.place.lng|floatformat:4 }}</a></td>
            <td>{% if row.is_place_reused %}<span class="badge">Reused place</span>{% else %}<span class="badge badge-positive">New place</span>{% endif %}</td>
          </tr>
        {% endfor %}
      </tbody>
    </table>
  </div>
</section>
