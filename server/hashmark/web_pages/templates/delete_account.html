{% extends "base.html" %}
{% block title %}Delete your account{% endblock %}
{% block head %}<script type="module" src="/static/delete-account.js"></script>{% endblock %}
{% block content %}
<form id="email-step" data-step>
  <h1 tabindex="-1">Delete your account</h1>
  <p>We’ll e-mail you a 6-digit code to check that it’s you. Nothing is deleted until you confirm.</p>
  <noscript><p class="error">Turn on JavaScript, or use Profile in the app.</p></noscript>
  <label for="email">E-mail address</label>
  <input id="email" type="email" autocomplete="email" maxlength="254" required />
  <p class="error" role="alert"></p>
  <button class="button">Send code</button>
  <h2>What happens</h2>
  <ul>
    <li>Your e-mail address, name, notifications and sign-ins are deleted right away.</li>
    <li>Your entries are removed from pools with no locked picks.</li>
    <li>In other pools your picks stay without your name, so the standings still add up.</li>
    <li>A pool you run is deleted if you’re its only member. Otherwise, hand it over first.</li>
  </ul>
</form>

<form id="code-step" data-step hidden>
  <h1 tabindex="-1">Check your e-mail</h1>
  <p>We sent a code to <strong data-email></strong>.</p>
  <label for="code">6-digit code</label>
  <input id="code" inputmode="numeric" autocomplete="one-time-code" pattern="\s*[0-9]{6}\s*" required />
  <p class="error" role="alert"></p>
  <button class="button">Continue</button>
  <button id="restart" class="button outlined" type="button">Get a new code</button>
</form>

<form id="confirm-step" data-step hidden>
  <h1 tabindex="-1">Delete this account?</h1>
  <p>This permanently deletes <strong data-email></strong>. It can’t be undone.</p>
  {% for field, heading in [
    ("poolsToReassign", "Hand these pools over first"),
    ("poolsToDelete", "These pools will be deleted"),
    ("poolsWithEntriesRemoved", "Your entries will be removed from"),
    ("poolsWithEntriesAnonymized", "Your entries will stay, without your name, in"),
  ] %}
  <section data-preview-field="{{ field }}" hidden>
    <h2>{{ heading }}</h2>
    <ul class="pools"></ul>
  </section>
  {% endfor %}
  <p class="error" role="alert"></p>
  <button class="button destructive">Delete my account</button>
  <button id="cancel" class="button outlined" type="button">Keep my account</button>
</form>

<section id="done-step" class="centered" data-step hidden>
  <h1 tabindex="-1">Your account is deleted</h1>
  <p>You’re signed out on every device. Thanks for playing.</p>
</section>
{% endblock %}
