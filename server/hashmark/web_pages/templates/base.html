<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" content="#0f7048" />
    <title>{% block title %}{% endblock %} · Hashmark</title>
    <link rel="icon" href="/static/icon.svg" />
    <link rel="stylesheet" href="/static/pages.css" />
    {% block head %}{% endblock %}
  </head>
  <body>
    <header>
      <img src="/static/mark.svg" alt="" width="56" height="56" />
      <p class="wordmark">HASHMARK</p>
      <p>Run the pool. Skip the spreadsheet.</p>
    </header>
    <main>{% block content %}{% endblock %}</main>
    <footer>Hashmark keeps score. It never handles money.</footer>
  </body>
</html>
