{% extends "core/error_page.html" %}

{% block heading %}Something went wrong{% endblock %}
{% block explanation %}The error was logged. Try again in a moment.{% endblock %}
