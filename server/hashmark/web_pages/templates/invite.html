{% extends "base.html" %}
{% block title %}You’re invited to a pool{% endblock %}
{% block head %}
<meta name="robots" content="noindex" />
<meta property="og:title" content="Join my pool on Hashmark" />
<meta property="og:description" content="Invite code {{ invite_code }}" />
<script type="module" src="/static/invite.js"></script>
{% endblock %}
{% block content %}
<section class="centered">
  <h1>You’re invited to a pool</h1>
  <p>This code gets you in.</p>
  <div id="invite-code" class="code-cells" role="img" aria-label="Invite code {{ invite_code | join(' ') }}">
    {%- for character in invite_code %}<span>{{ character }}</span>{% endfor -%}
  </div>
  <a class="button" href="hashmark://join/{{ invite_code }}">Open in Hashmark</a>
  <button id="copy-code" class="button outlined" aria-live="polite" hidden>Copy code</button>
</section>
<section>
  <h2>Don’t have the app yet?</h2>
  <ol>
    <li>Get Hashmark from the App Store or Google Play.</li>
    <li>Sign in with your e-mail address.</li>
    <li>Tap <strong>Join with code</strong> and enter <strong>{{ invite_code }}</strong>.</li>
  </ol>
</section>
{% endblock %}
