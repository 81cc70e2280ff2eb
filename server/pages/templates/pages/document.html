{% extends "pages/base.html" %}

{% block title %}{{ document.title }}{% endblock %}

{% block content %}
  <h1>{{ document.title }}</h1>
  <p class="summary">{{ document.summary }}</p>
  {% for section in document.sections %}
    <section class="card">
      <h2>{{ section.title }}</h2>
      <p>{{ section.body }}</p>
    </section>
  {% endfor %}
  <section class="card">{% block operator %}{% endblock %}</section>
{% endblock %}
