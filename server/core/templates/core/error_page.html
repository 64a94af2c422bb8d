{% load static %}<!doctype html>
{# Standalone, because Django renders 500.html without a request or context processors. #}
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Onglai</title>
    <link rel="icon" href="{% static 'core/logo.svg' %}">
    <link rel="stylesheet" href="{% static 'unfold/fonts/inter/styles.css' %}">
    <style>
      body { background: #1e1e1e; color: #a8a8a8; display: grid; font: 16px/1.5 Inter, sans-serif; margin: 0; min-height: 100vh; place-items: center; }
      main { max-width: 384px; padding: 20px; }
      h1 { color: #f2f2f2; font-size: 24px; font-weight: 600; margin: 16px 0 0; }
      a { color: #ff8a5c; }
    </style>
  </head>
  <body>
    <main>
      <img src="{% static 'core/logo.svg' %}" alt="" height="72">
      <h1>{% block heading %}{% endblock %}</h1>
      <p>{% block explanation %}{% endblock %}</p>
      <a href="{% url 'admin:index' %}">Back to the admin</a>
    </main>
  </body>
</html>
