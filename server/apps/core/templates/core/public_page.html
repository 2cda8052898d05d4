{% load static %}<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#0B1550" />
    <title>{% block title %}{% endblock %} · Tributary</title>
    {% block metadata %}{% endblock %}
    <link rel="stylesheet" href="{% static 'public_page/styles.css' %}" />
  </head>
  <body>
    <header>
      <div class="column">
        <p class="brand">
          <svg viewBox="0 0 48 48" aria-hidden="true">
            <path d="M8 9c0 15 16 11 16 25M40 9c0 15-16 11-16 25M24 9v31" />
          </svg>
          Tributary
        </p>
        {% block heading %}{% endblock %}
      </div>
    </header>
    <main class="column">{% block content %}{% endblock %}</main>
    <footer class="column note">{% block footer %}{% endblock %}</footer>
  </body>
</html>
