{% if original %}
  <section class="panel preview split" aria-label="Preview">
    <div class="content-card">
      {% include "console/picture.html" with url=original.cover.url %}
      <p class="overline-text">{{ original.get_kind_display }}{% if original.region %} · {{ original.region }}{% endif %}</p>
      <h2 class="heading">{{ original.title }}</h2>
      <p class="muted">{{ original.summary }}</p>
      <div class="cluster">{% include "console/status.html" with item=original %}</div>
    </div>
    {% if original.body_markdown %}
      <iframe class="reader" src="{% url 'admin:article-preview' original.pk %}" title="The article as the app shows it"></iframe>
    {% elif original.body_url %}
      <p>The app shows <a class="link" href="{{ original.body_url }}" target="_blank" rel="noreferrer">{{ original.body_url }}</a>.</p>
    {% else %}
      <div class="card-strip" role="group" aria-label="Cards" tabindex="0">
        {% for card in original.cards.all %}
          <figure>
            <img src="{{ card.image.url }}" alt="{{ card.alt_text }}">
            <figcaption><p class="overline-text">{{ card.overline }}</p>{{ card.caption }}</figcaption>
          </figure>
        {% empty %}
          <p class="muted">No cards yet. Add them at the bottom of this page.</p>
        {% endfor %}
      </div>
    {% endif %}
  </section>
{% endif %}
