{% if rating %}
  <section id="rating" class="card stack centered">
    <h2>{{ texts.rating.received }}</h2>
    <div class="stars" role="img" aria-label="{{ rating }} {{ texts.rating.out_of_five }}">
      {% for value in rating_values %}<span{% if value > rating %} class="empty"{% endif %}></span>{% endfor %}
    </div>
    {% if rating_comment %}<blockquote>{{ rating_comment|linebreaksbr }}</blockquote>{% endif %}
  </section>
{% else %}
  <form class="card stack" method="post" action="{{ link_path }}/rating">
    <fieldset class="centered">
      <legend>{{ texts.rating.title }}</legend>
      <div class="stars">
        {% for value in rating_values %}
          <input type="radio" name="rating" value="{{ value }}" aria-label="{{ value }} {{ texts.rating.out_of_five }}" required>
        {% endfor %}
      </div>
    </fieldset>
    {% include "links/sections/comment_field.html" %}
    <button class="button{% if not payment.is_pending or payment.is_reported %} primary{% endif %}">{{ texts.rating.submit }}</button>
  </form>
{% endif %}
