{% extends "pages/base.html" %}

{% block title %}Delete your account{% endblock %}

{% block content %}
  <h1>Delete your account</h1>
  <p class="summary">You don’t need the app for this. We e-mail you a code, and nothing is deleted until you enter it.</p>
  <form class="card" method="post">
    {% csrf_token %}
    <label for="email">E-mail address of the account</label>
    <input id="email" name="email" type="email" autocomplete="email" value="{{ email }}" required{% if error %} aria-invalid="true" aria-describedby="error"{% endif %}>
    {% if error %}<p id="error" class="error" role="alert">{{ error }}</p>{% endif %}
    <button class="button">Send code</button>
  </form>
  <section class="card">
    <h2>What is deleted</h2>
    <p>Your address and contact details, your vehicles, records and photos, and your PRO status are removed from the server, and all your phones are signed out. To keep your log, export it from the app’s Settings first.</p>
  </section>
  <section class="card">
    <h2>What is not</h2>
    <p>A copy on your phone stays until you remove the app. A subscription in an app store has to be canceled in that store.</p>
  </section>
{% endblock %}
