{% load static %}<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="theme-color" content="#1e1e1e">
    <title>Onglai</title>
    <link rel="icon" href="{% static 'core/logo.svg' %}">
    <link rel="stylesheet" href="{% static 'accounts/sign_in.css' %}">
  </head>
  <body>
    <header>
      <img src="{% static 'core/logo.svg' %}" alt="" height="84">
      <h1>Onglai</h1>
    </header>
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>
