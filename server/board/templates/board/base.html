{% extends "links/base.html" %}
{% block title %}{{ texts.title }}{% endblock %}
{% block styles %}{% include "board/board.css" %}{% endblock %}
{% block body %}
<div id="board">{% block board %}{% endblock %}</div>
<script nonce="{{ nonce }}">{% include "board/board.js" %}</script>
{% endblock %}
