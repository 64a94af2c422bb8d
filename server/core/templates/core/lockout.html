{% extends "unfold/layouts/unauthenticated.html" %}
{% load static %}

{% block content %}
  <img class="sign-in-logo" src="{% static 'core/logo.svg' %}" alt="">
  {% include "unfold/helpers/unauthenticated_title.html" %}
  <p>Logging in from this network is paused. Try again in {{ cool_off_minutes }} minutes.</p>
  <a class="block mt-6 text-primary-500" href="{% url 'admin:login' %}">Back to the login page</a>
{% endblock %}
