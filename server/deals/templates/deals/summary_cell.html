<span class="deal-summary">
  {% if deal.thumbnail %}
    <img class="deal-thumbnail" src="{{ deal.thumbnail.url }}" alt="" loading="lazy">
  {% else %}
    <span class="deal-thumbnail" aria-hidden="true"><span class="material-symbols-outlined">sell</span></span>
  {% endif %}
  <span class="deal-cell">
    <strong>{{ deal }}</strong>
    <small>{{ deal.merchant }}{% if deal.merchant_chinese_name %} · {{ deal.merchant_chinese_name }}{% endif %}</small>
  </span>
</span>
