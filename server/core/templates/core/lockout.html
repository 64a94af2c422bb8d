{% extends "core/error_page.html" %}

{% block heading %}Too many failed attempts{% endblock %}
{% block explanation %}Logging in from this network is paused. Try again in {% widthratio cooloff_timedelta.seconds 60 1 %} minutes.{% endblock %}
