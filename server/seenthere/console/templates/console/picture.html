<span class="picture">{% if url %}<img src="{{ url }}" alt="" loading="lazy">{% endif %}</span>
