{% extends "base.html" %}
{% block title %}This invite link isn’t valid{% endblock %}
{% block content %}
<section class="centered">
  <h1>This invite link isn’t valid</h1>
  <p>An invite code has six letters and numbers. Ask your commissioner to send it again.</p>
  <a class="button" href="hashmark://">Open Hashmark</a>
</section>
{% endblock %}
