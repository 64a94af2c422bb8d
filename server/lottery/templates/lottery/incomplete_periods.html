{% load unfold %}
{# While a list is pending, htmx reloads this panel and the status cells. #}
<div
  id="incomplete-periods"
  {% if pending_lists %}
    hx-get="{{ request.get_full_path }}"
    hx-trigger="every 2s"
    hx-swap="outerHTML"
    hx-select="#incomplete-periods"
    hx-select-oob="{% for prize_list in pending_lists %}#load-status-{{ prize_list.pk }}{% if not forloop.last %},{% endif %}{% endfor %}"
  {% endif %}
>
  {% for period, missing_amounts in missing_amounts_by_period.items %}
    <form class="incomplete-period" method="post" action="{% url 'admin:lottery_cloudprizelist_mark_complete' period.pk %}">
      {% csrf_token %}
      <div>
        <h2>{{ period }} is not marked complete</h2>
        <p>
          Phones show “Cloud prizes not checked yet”. Compare each count below with the ministry's
          announcement, then mark the lists complete.
        </p>
        {% if period.pk in pending_period_ids %}
          <p>A list is still loading.</p>
        {% elif missing_amounts %}
          <label>
            <input id="allow-missing-{{ period.pk }}" type="checkbox" name="allow_missing_amounts" required hx-preserve>
            This draw has no prize of
            {% for amount in missing_amounts %}{{ amount.label }}{% if not forloop.last %} or {% endif %}{% endfor %}
          </label>
        {% endif %}
      </div>
      {% if period.pk not in pending_period_ids %}
        {% component "unfold/components/button.html" with submit=1 form=None title=None %}Mark complete{% endcomponent %}
      {% endif %}
    </form>
  {% endfor %}
</div>
