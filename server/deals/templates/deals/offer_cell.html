{% load deal_formats %}
<span class="deal-cell">
  {{ deal.offer|format_offer|default:deal.get_kind_display }}
  <small>{{ deal.weekdays|format_weekdays|default:"Every day" }}</small>
</span>
