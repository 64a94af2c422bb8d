{% extends "core/error_page.html" %}

{% block heading %}No access{% endblock %}
{% block explanation %}Your account may not open this page.{% endblock %}
