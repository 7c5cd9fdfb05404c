<!doctype html>
<html lang="en" class="{{ page.theme_class }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ page.title }} · {{ page.school_name }}</title>
    <style>
      {% include "legal/page.css" %}
    </style>
  </head>
  <body>
    <header>
      <svg width="48" height="48" viewBox="0 0 64 64" role="img" aria-label="Ledgerline">
        <rect width="64" height="64" rx="16" fill="#4f46e5" />
        <g stroke="#fff" stroke-width="3" stroke-linecap="round">
          <path d="M13 20h38M13 31h38" opacity=".38" />
          <path d="M16 44h30M37.6 42V13" />
        </g>
        <ellipse cx="31" cy="44" rx="8.4" ry="6.2" fill="#fff" transform="rotate(-22 31 44)" />
      </svg>
      <div>
        <h1>{{ page.title }}</h1>
        <p>Ledgerline at {{ page.school_name }}</p>
      </div>
    </header>
    <main>
      {% block content %}{% endblock %}
      <section>
        <h2>Questions</h2>
        <p>
          Use the support form in Settings, or write to
          <a href="mailto:{{ page.support_email }}">{{ page.support_email }}</a>.
        </p>
      </section>
    </main>
  </body>
</html>
