<section class="panel stack">
  <div>
    <h2 class="heading">Invalid rows</h2>
    <p class="muted">
      Correct them in the file and upload it again, or import without them.
      {% if batch.errors|length > row_errors|length %}These are the first {{ row_errors|length }} of {{ batch.errors|length|floatformat:"g" }} problems.{% endif %}
    </p>
  </div>
  <div class="table-frame">
    <table class="data-table">
      <thead><tr><th>Row</th><th>Column</th><th>Problem</th></tr></thead>
      <tbody>
        {% for error in row_errors %}
          <tr>
            <td class="timestamp">{{ error.row_number }}</td>
            <td><span class="badge badge-warning">{{ error.header }}</span></td>
            <td>{{ error.message|truncatechars:300 }}</td>
          </tr>
        {% endfor %}
      </tbody>
    </table>
  </div>
</section>
