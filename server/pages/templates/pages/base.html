<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; form-action 'self'">
    <title>{% block title %}{% endblock %} · Odoledger</title>
    {# Inlined, so that a deployment serves no static files. #}
    <style>{% include "pages/style.css" %}</style>
  </head>
  <body>
    <header>
      <svg width="32" height="32" viewBox="0 0 64 64" aria-hidden="true">
        <rect width="64" height="64" rx="15" fill="var(--primary)"/>
        <path fill="none" stroke="#fff" stroke-width="3.5" stroke-linecap="round" d="M11 22a5 5 0 0 1 10 0v9a5 5 0 0 1-10 0zM27 22a5 5 0 0 1 10 0v9a5 5 0 0 1-10 0zM43 15v3a5 5 0 0 0 10 0v-3M43 38v-3a5 5 0 0 1 10 0v3M11 47h42"/>
      </svg>
      Odoledger
    </header>
    <main>{% block content %}{% endblock %}</main>
    <footer>
      <nav aria-label="Help and legal">
        <a href="/support">Support</a>
        <a href="/privacy">Privacy</a>
        <a href="/terms">Terms</a>
        <a href="/delete-account">Delete account</a>
      </nav>
      <p>Odoledger is run by {{ operator_name }}. Contact: <a href="mailto:{{ support_email }}">{{ support_email }}</a></p>
    </footer>
  </body>
</html>
