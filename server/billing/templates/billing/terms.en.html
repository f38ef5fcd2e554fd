{% extends "billing/legal.html" %}
{% block title %}Terms of use{% endblock %}
{% block content %}
  <h1>Terms of use</h1>

  <h2>The service</h2>
  <p>
    Ditofeito organizes the work orders, quotes, schedule and payments of your business. What you
    enter remains yours.
  </p>

  <h2>Check before you send</h2>
  <p>
    Filling by voice and by photo can make mistakes. You are responsible for the prices, quotes,
    payment requests and invoices that you send. Pix payments go straight to your key: the money
    does not pass through Ditofeito.
  </p>

  <h2>Subscription</h2>
  <p>
    Paid plans are monthly or yearly, charged by the App Store or the Play Store at the price shown
    when you buy. Each subscription covers one business and renews automatically, unless you cancel
    in the store at least 24 hours before it renews.
  </p>

  <h2>Cancellation and refunds</h2>
  <p>
    After you cancel, the plan lasts until the paid period ends. The business then returns to the
    Free plan, and nothing is deleted. Ask the store for refunds. Deleting the account or the app
    does not cancel the subscription.
  </p>
{% endblock %}
