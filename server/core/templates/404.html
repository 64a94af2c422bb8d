{% extends "core/error_page.html" %}

{% block heading %}Page not found{% endblock %}
{% block explanation %}The address is mistyped, or the page was removed.{% endblock %}
