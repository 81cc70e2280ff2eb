{% extends "pages/document.html" %}

{% block operator %}
  <h2>Who is responsible</h2>
  <p>{{ operator_name }} runs this server. To ask for a copy or a correction of your data, write to <a href="mailto:{{ support_email }}">{{ support_email }}</a>. You can also <a href="/delete-account">delete your account without the app</a>. That form sets one cookie, which protects it against forged requests.</p>
  <p>The server’s request log can contain your IP address. Deleted data remains in the server’s own backups until they are replaced.</p>
{% endblock %}
