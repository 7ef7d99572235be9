<!doctype html>
{% set title = text.invite_title if code else text.invalid_invite_title -%}
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="theme-color" content="#ffb627">
    <meta property="og:site_name" content="Pullsheet">
    <meta property="og:title" content="{{ title }}">
    <meta property="og:description" content="{{ text.invite_help }}">
    <title>{{ title }} · Pullsheet</title>
    <style>{% include "invite.css" %}</style>
  </head>
  <body>
    <header>
      <div>
        {% include "logo.svg" %}
        <p class="brand">Pullsheet</p>
        <p>{{ text.tagline }}</p>
      </div>
    </header>
    <main>
      <h1>{{ title }}</h1>
      {% if code %}
      <p class="help">{{ text.invite_help }}</p>
      <dl>
        <dt>{{ text.invite_code_label }}</dt>
        <dd translate="no">{{ code }}</dd>
      </dl>
      <a href="pullsheet://join/{{ code }}">{{ text.invite_open_app }}</a>
      <p class="fallback">{{ text.invite_fallback }}</p>
      {% else %}
      <p class="help">{{ text.invalid_invite_help }}</p>
      {% endif %}
    </main>
  </body>
</html>
