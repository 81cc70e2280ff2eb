{% extends "pages/base.html" %}

{% block title %}Enter your code{% endblock %}

{% block content %}
  <h1>Enter your code</h1>
  <p class="summary">A code is on its way to <strong>{{ email }}</strong>. Entering it deletes the account with all its records and photos. This cannot be undone.</p>
  <form class="card" method="post">
    {% csrf_token %}
    <input type="hidden" name="email" value="{{ email }}">
    <label for="code">Six-digit code</label>
    <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required{% if error %} aria-invalid="true" aria-describedby="error"{% endif %}>
    {% if error %}<p id="error" class="error" role="alert">{{ error }}</p>{% endif %}
    <button class="button danger">Delete account for good</button>
  </form>
  <form method="post">
    {% csrf_token %}
    <button class="button secondary" name="email" value="{{ email }}">Send a new code</button>
  </form>
{% endblock %}
