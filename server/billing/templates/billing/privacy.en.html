{% extends "billing/legal.html" %}
{% block title %}Privacy policy{% endblock %}
{% block content %}
  <h1>Privacy policy</h1>

  <h2>What we store</h2>
  <p>
    Without an account, your records are stored only on the phone. With one, our server stores your
    name and email and what the business enters: customers, orders, photos, files, schedule,
    payments and tax details. We use this data only to provide the service.
  </p>

  <h2>Voice and photos</h2>
  <p>
    To fill in an order, the recording or photo goes to our server with the customer and catalog
    names that it needs. The server reads and discards it, and sends it to no other AI company. Only
    photos attached to the order are kept.
  </p>

  <h2>Who else sees it</h2>
  <p>
    Your team, anyone with an order's link or the TV board's code, and the systems that you give an
    API key. The data of an NFS-e goes to Brazil's national invoice system.
  </p>

  <h2>Subscription</h2>
  <p>
    The store receives a random code for your business and tells us the state of the subscription.
    We do not receive your card details.
  </p>

  <h2>Export and deletion</h2>
  <p>
    In Settings, on any plan, you can export the business's data or delete your account. Deleting
    the owner's account erases the business and its files.
  </p>
{% endblock %}
