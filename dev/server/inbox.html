<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width,initial-scale=1" />
    <title>Rowan development inbox</title>
    <style>
      body { max-width: 720px; margin: 32px auto; padding: 0 16px; background: #fdfbf7; color: #2d3648; font: 16px/1.5 system-ui; }
      details { margin-bottom: 10px; border: 1px solid #e9e3da; border-radius: 16px; background: #fff; overflow: hidden; }
      summary { padding: 12px 16px; cursor: pointer; }
      iframe { display: block; width: 100%; height: 620px; border: 0; }
    </style>
  </head>
  <body>
    <h1>Development inbox</h1>
    <p>Every e-mail that the development server sends appears here. <a href="/">Refresh</a></p>
    {% for email in emails %}
    <details {{ "open" if loop.first }}>
      <summary><strong>{{ email.subject }}</strong> to {{ email.to }}</summary>
      <iframe title="Message" sandbox="allow-forms" srcdoc="{{ email.html }}"></iframe>
    </details>
    {% else %}
    <p>No messages yet.</p>
    {% endfor %}
  </body>
</html>
