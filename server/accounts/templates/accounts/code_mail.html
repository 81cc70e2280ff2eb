<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Odoledger</title>
  </head>
  {# Styles are inline because many mail clients remove style elements. #}
  <body style="margin: 0; padding: 24px 16px; background: #f8f8fd; color: #1a1b2e; font: 16px/1.5 system-ui, sans-serif">
    <div role="main" style="max-width: 440px; margin: 0 auto; padding: 24px; background: #fff; border: 1px solid #e5e7eb; border-radius: 12px">
      <h1 style="margin: 0; color: #4f46e5; font-size: 18px; font-weight: 700">Odoledger</h1>
      {% for paragraph in paragraphs %}
        {% if paragraph == code %}
          <p style="margin: 16px 0 0; padding: 16px; background: #f0f0f8; border-radius: 8px; font-size: 36px; font-weight: 700; letter-spacing: 6px; text-align: center">{{ code }}</p>
        {% elif forloop.last %}
          <p style="margin: 24px 0 0; padding-top: 16px; border-top: 1px solid #e5e7eb; color: #4b5563; font-size: 14px">{{ paragraph }}</p>
        {% else %}
          <p style="margin: 16px 0 0">{{ paragraph }}</p>
        {% endif %}
      {% endfor %}
    </div>
  </body>
</html>
