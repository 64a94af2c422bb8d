{% load humanize %}
<div id="load-status-{{ prize_list.pk }}" class="load-status">
  {% if prize_list.status == "active" %}
    {% include "unfold/helpers/label.html" with text=prize_list.get_status_display variant="success" %}
    <span>{{ prize_list.number_count|intcomma }} number{{ prize_list.number_count|pluralize }}</span>
  {% elif prize_list.status == "failed" %}
    {% include "unfold/helpers/label.html" with text=prize_list.get_status_display variant="danger" %}
    <span>{{ prize_list.error_message }}</span>
  {% elif prize_list.status == "loading" %}
    {% include "unfold/helpers/label.html" with text=prize_list.get_status_display variant="info" %}
    <progress max="100" value="{{ prize_list.progress_percent }}" aria-label="Part of the file read"></progress>
    <span>{{ prize_list.progress_percent }}% read, {{ prize_list.number_count|intcomma }} found</span>
  {% else %}
    {% include "unfold/helpers/label.html" with text=prize_list.get_status_display variant="warning" %}
    <span>Starts when a Celery worker is free.</span>
  {% endif %}
</div>
