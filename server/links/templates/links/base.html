<!doctype html>{% spaceless %}
<html lang="{{ locale }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex, nofollow">
  <meta name="referrer" content="no-referrer">
  <meta name="format-detection" content="telephone=no">
  <title>{% block title %}{% endblock %}</title>
  {% block metadata %}{% endblock %}
  {# An empty icon saves the browser's request for /favicon.ico. #}
  <link rel="icon" href="data:,">
  <style nonce="{{ nonce }}">{% include "links/base.css" %}{% block styles %}{% endblock %}</style>
</head>
<body>{% block body %}{% endblock %}</body>
</html>
{% endspaceless %}
