<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width,initial-scale=1" />
    <title>Fake Telegram</title>
    <style>
      body { max-width: 560px; margin: 32px auto; padding: 0 16px; font: 16px/1.5 system-ui; }
      input, button { padding: 8px; font: inherit; }
      li { margin-bottom: 12px; white-space: pre-wrap; }
    </style>
  </head>
  <body>
    <h1>Fake Telegram</h1>
    <p>Press Connect in Rowan, then send the command from its link. <a href="/">Refresh</a></p>
    <form method="post" action="/user-messages">
      <label>Chat ID <input name="chat_id" type="number" value="1001" required /></label>
      <label>Message <input name="text" value="/start {{ start }}" required /></label>
      <button>Send</button>
    </form>
    <h2>Messages from the bot</h2>
    <ul>
      {% for message in messages %}
      <li><strong>Chat {{ message.chat_id }}:</strong> {{ message.text }}</li>
      {% endfor %}
    </ul>
  </body>
</html>
