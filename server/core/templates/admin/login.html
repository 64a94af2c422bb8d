{% extends "admin/login.html" %}
{% load static %}

{% block content %}
  <img class="sign-in-logo" src="{% static 'core/logo.svg' %}" alt="">
  {{ block.super }}
{% endblock %}

{% block login_after %}
  {# django-unfold omits this field, without which a sign-in redirects to LOGIN_REDIRECT_URL. #}
  <input type="hidden" form="login-form" name="next" value="{{ next }}">
{% endblock %}
