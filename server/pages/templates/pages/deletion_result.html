{% extends "pages/base.html" %}

{% block title %}{{ had_account|yesno:"Account deleted,No account found" }}{% endblock %}

{% block content %}
  {% if had_account %}
    <h1>Account deleted</h1>
    <p class="summary">The account of <strong>{{ email }}</strong> is gone, with its records and photos. To erase the copy on your phone, remove the app.</p>
  {% else %}
    <h1>No account found</h1>
    <p class="summary">Nothing is stored for <strong>{{ email }}</strong>. If you signed in with another address, <a href="/delete-account">try that one</a>.</p>
  {% endif %}
{% endblock %}
