{% if payment.is_pending %}
  <section class="card stack centered">
    <div>
      <h2>{{ texts.payment.title }}</h2>
      <p class="amount">{{ payment.amount }}</p>
    </div>
    {% if payment.is_reported %}
      <p class="notice ok" role="status">{{ texts.payment.reported }}</p>
      <details>
        <summary>{{ texts.payment.show_code }}</summary>
        {% include "links/sections/pix_code.html" %}
      </details>
    {% else %}
      {% include "links/sections/pix_code.html" %}
      <form method="post" action="{{ link_path }}/paid">
        <input type="hidden" name="payment_request_id" value="{{ payment.request_id }}">
        <button class="button">{{ texts.payment.report }}</button>
      </form>
    {% endif %}
  </section>
{% else %}
  <p class="notice ok">{{ texts.payment.confirmed }}: {{ payment.amount }}</p>
{% endif %}
