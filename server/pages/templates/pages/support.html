{% extends "pages/document.html" %}

{% block operator %}
  <h2>Something else?</h2>
  <p>Tell us what you did, what you expected and which phone you use. Never send a code or a password.</p>
  <a class="button" href="mailto:{{ support_email }}">E-mail support</a>
{% endblock %}
