{% extends "admin/index.html" %}
{% load unfold %}

{% block content %}
  <div class="queue-grid">
    {% for queue in queues %}
      {% component "unfold/components/card.html" %}
        <div class="flex items-center justify-between mb-3">
          <h2 class="font-semibold text-[15px] text-important">{{ queue.title }}</h2>
          <a class="text-link" href="{{ queue.get_list_url }}">View all</a>
        </div>
        <p class="queue-count mb-4 text-important">{{ queue.rows.count|floatformat:"g" }}</p>
        {% for url, name, detail in queue.list_preview_rows %}
          <a class="border-t border-base-200 flex gap-4 justify-between py-2 hover:text-primary-600 dark:border-base-800 dark:hover:text-primary-500" href="{{ url }}">
            <span class="font-medium truncate">{{ name }}</span>
            <span class="text-subtle whitespace-nowrap">{{ detail }}</span>
          </a>
        {% empty %}
          <p class="text-subtle">Nothing is waiting.</p>
        {% endfor %}
      {% endcomponent %}
    {% empty %}
      <p>Choose a page in the sidebar. If it has none, ask an administrator to add you to a group.</p>
    {% endfor %}
  </div>
{% endblock %}
