{% extends "base.html" %}
{% block title %}Privacy{% endblock %}
{% block content %}
<section>
  <h1>Privacy</h1>
  <p>Hashmark keeps what it needs to run your pools. It has no ads and doesn’t track you.</p>
  <h2>What we keep</h2>
  <ul>
    <li>Your e-mail address, to send you sign-in codes.</li>
    <li>Your display name, pools, entries, picks and messages.</li>
    <li>Your notification settings, your phone’s push token, and 60 days of notifications.</li>
  </ul>
  <h2>Who sees it</h2>
  <ul>
    <li>Members of your pools see your name and results, but never your e-mail address.</li>
    <li>They see your picks when the pool’s rules allow. Its commissioner always can.</li>
    <li>Our mail provider delivers your sign-in codes, and Apple or Google your notifications.</li>
    <li>Sentry receives crash reports, with your account’s id but no e-mail address.</li>
  </ul>
  <h2>Deleting it</h2>
  <p>You can delete your account at any time, here or under Profile in the app.</p>
  <a class="button outlined" href="/delete-account">Delete your account</a>
</section>
{% endblock %}
