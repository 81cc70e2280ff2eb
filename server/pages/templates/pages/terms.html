{% extends "pages/document.html" %}

{% block operator %}
  <h2>Who provides the service</h2>
  <p>These terms are between you and {{ operator_name }}. The <a href="/privacy">privacy page</a> explains what is stored.</p>
{% endblock %}
