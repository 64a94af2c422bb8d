{% extends "accounts/sign_in_base.html" %}

{% block content %}
  <form class="card" method="post">
    {% csrf_token %}
    <span class="badge">Development only</span>
    <h2>Test Login</h2>
    <p class="muted">
      This page stands in for Google, Apple and LINE. Each address is a separate account.
    </p>
    <label for="{{ form.email.id_for_label }}">Email</label>
    {{ form.email }}
    {% for error in form.email.errors %}
      <p class="error" role="alert">{{ error }}</p>
    {% endfor %}
    <button class="button primary" type="submit">Sign in</button>
    <a class="button" href="?error=access_denied">Cancel</a>
  </form>
{% endblock %}
