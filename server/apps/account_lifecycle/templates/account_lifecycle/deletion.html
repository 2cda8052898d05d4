{% load static %}<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Delete your account · Tributary</title>
    <link rel="stylesheet" href="{% static 'network/invite.css' %}" />
    <style>
      :root { --danger: light-dark(#c81e1e, #fb8a8a); }
      label { font-weight: 600; }
      input { min-height: 52px; padding-inline: 14px; border: 1px solid var(--text-secondary); border-radius: 12px; background: none; color: inherit; font: inherit; font-size: 1rem; }
      button.button { border: 0; font: inherit; font-weight: 700; cursor: pointer; }
      .button.danger { background: var(--danger); color: var(--on-primary); }
      .error { color: var(--danger); }
      a { color: var(--primary); }
      ul { display: grid; gap: 6px; padding-inline-start: 20px; }
    </style>
  </head>
  <body>
    <header>
      <div class="column">
        <p class="brand">
          <svg viewBox="0 0 48 48" aria-hidden="true">
            <path d="M8 9c0 15 16 11 16 25M40 9c0 15-16 11-16 25M24 9v31" />
          </svg>
          Tributary
        </p>
        {% if step == "done" %}
        <h1>Your account is deleted</h1>
        <p>We’ve signed you out everywhere and emailed you a confirmation.</p>
        {% else %}
        <h1>Delete your account</h1>
        <p>In the app, open Profile and choose Delete account. Without the app, use this page.</p>
        {% endif %}
      </div>
    </header>

    <main class="column">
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
    </main>

    <footer class="column note">
      <p>
        No email on your account? Delete it in the app{% if support_email %}, or write to
        <a href="mailto:{{ support_email }}">{{ support_email }}</a>{% endif %}.
      </p>
    </footer>
  </body>
</html>
