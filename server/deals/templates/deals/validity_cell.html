<span class="deal-cell whitespace-nowrap">
  Until {{ deal.valid_to|date:"j M Y" }}
  <small>From {{ deal.valid_from|date:"j M Y" }}</small>
</span>
