<table class="w-full">
  {% for decision in decisions %}
    <tr>
      <th scope="row" class="font-medium py-1 text-left">{{ decision.feature.label|lower|capfirst }}</th>
      <td class="px-3 py-1">
        {% if decision.enabled %}
          {% include "unfold/helpers/label.html" with text="On" variant="success" %}
        {% else %}
          {% include "unfold/helpers/label.html" with text="Off" variant="danger" %}
        {% endif %}
      </td>
      <td class="py-1">{{ decision.reason }}</td>
    </tr>
  {% endfor %}
</table>
