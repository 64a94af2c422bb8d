{% extends "accounts/sign_in_base.html" %}

{% block content %}
  <ul class="card messages">
    {% for language, message in failure_messages.items %}
      <li lang="{{ language }}">{{ message }}</li>
    {% endfor %}
  </ul>
  <p class="muted error-code">{{ error }}</p>
{% endblock %}
