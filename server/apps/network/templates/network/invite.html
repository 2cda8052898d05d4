{% extends "core/public_page.html" %}

{% block title %}{% if invite %}{{ master_name }} invited you{% else %}Invite not available{% endif %}{% endblock %}

{% block metadata %}
  <meta name="robots" content="noindex" />
  {% if invite %}
  <meta property="og:title" content="{{ master_name }} invited you to Tributary" />
  <meta property="og:description" content="{{ risk_warning }}" />
  {% endif %}
{% endblock %}

{% block heading %}
  {% if invite %}
  <h1><bdi>{{ master_name }}</bdi> invited you to their partner network</h1>
  <p>Share referral links, follow your clients and track your earnings from your phone.</p>
  {% else %}
  <h1>This invite isn’t available</h1>
  <p>The link may be incomplete, or its code is no longer in use.</p>
  {% endif %}
{% endblock %}

{% block content %}
  {% if invite %}
  <section class="card">
    <div class="invite">
      <h2>Your invite code</h2>
      <p class="code" translate="no">{{ invite.code }}</p>
    </div>
    <a class="button primary" href="{{ invite.app_url }}">Open in Tributary</a>
    <p class="note">
      They’ll see your name, tier and client numbers. They won’t see your earnings, payouts or email.
    </p>
  </section>
  {% endif %}

  <section class="card">
    {% if invite %}
    <h2>Don’t have the app yet?</h2>
    <ol>
      <li>Install Tributary.</li>
      <li>Come back here and tap <b>Open in Tributary</b>.</li>
      <li>Create your account. The code is filled in for you.</li>
    </ol>
    {% else %}
    <h2>What you can do</h2>
    <p>Ask the person who invited you for a new link, or install Tributary and sign up without a code.</p>
    {% endif %}
    {% if programme.app_store_url or programme.play_store_url %}
    <div class="stores">
      {% if programme.app_store_url %}<a class="button" href="{{ programme.app_store_url }}">App Store</a>{% endif %}
      {% if programme.play_store_url %}<a class="button" href="{{ programme.play_store_url }}">Google Play</a>{% endif %}
    </div>
    {% endif %}
  </section>
{% endblock %}

{% block footer %}
  {{ risk_warning }} Partner earnings depend on the activity of referred clients and are not guaranteed.
{% endblock %}
