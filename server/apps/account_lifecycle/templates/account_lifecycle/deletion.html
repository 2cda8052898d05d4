{% extends "core/public_page.html" %}

{% block title %}Delete your account{% endblock %}

{% block heading %}
  {% if step == "done" %}
  <h1>Your account is deleted</h1>
  <p>We’ve signed you out everywhere and emailed you a confirmation.</p>
  {% else %}
  <h1>Delete your account</h1>
  <p>In the app, open Profile and choose Delete account. Without the app, use this page.</p>
  {% endif %}
{% endblock %}

{% block content %}
  {% if step != "done" %}
  <form class="card" method="post">
    {% csrf_token %}
    {% if step == "email" %}
    <label for="field">The email you sign in with</label>
    <input id="field" name="email" type="email" autocomplete="email" value="{{ email }}" aria-describedby="error" required />
    {% else %}
    <p>If <b>{{ email }}</b> has an account, we’ve sent it a code.</p>
    <input name="email" type="hidden" value="{{ email }}" />
    <label for="field">6-digit code</label>
    <input id="field" name="code" inputmode="numeric" autocomplete="one-time-code" aria-describedby="error" required />
    {% endif %}
    {% if error %}<p id="error" class="error" role="alert">{{ error }}</p>{% endif %}
    {% if step == "email" %}
    <button class="button primary">Email me a code</button>
    {% else %}
    <button class="button danger">Delete my account for good</button>
    <a class="button" href="{{ request.path }}">Start again</a>
    {% endif %}
  </form>
  {% endif %}

  <section class="card">
    <h2>What is deleted at once</h2>
    <ul>
      <li>Your profile, trading account ID and referral links.</li>
      <li>Saved content, chats, requests and uploaded logos.</li>
      <li>Your Google, Apple and Facebook sign-ins.</li>
    </ul>
    <p>Pending payouts and unpaid earnings may no longer reach you, as we won’t have your trading account.</p>
  </section>

  <section class="card">
    <h2>What stays</h2>
    <ul>
      <li>The broker keeps commission and payout records, with nothing that identifies you.</li>
      <li>An email and password login works for {{ retention_days }} more days, in case you want to start again. Then it is erased.</li>
      <li>Your sub-partners keep their accounts.</li>
    </ul>
  </section>
{% endblock %}

{% block footer %}
  <p>
    No email on your account? Delete it in the app{% if support_email %}, or write to
    <a href="mailto:{{ support_email }}">{{ support_email }}</a>{% endif %}.
  </p>
{% endblock %}
