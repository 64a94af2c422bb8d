{% extends "core/file_import.html" %}
{% load static unfold %}

{% block extrastyle %}
  {{ block.super }}
  <link rel="stylesheet" href="{% static 'deals/admin.css' %}">
{% endblock %}

{% block content %}
  {{ block.super }}
  <section class="file-import deal-template">
    <h2 class="font-semibold text-important text-base">Start from the template</h2>
    <div class="flex gap-2">
      {% url "admin:deals_deal_template" "xlsx" as xlsx_url %}
      {% component "unfold/components/button.html" with href=xlsx_url variant="default" form=None title=None %}Download XLSX{% endcomponent %}
      {% url "admin:deals_deal_template" "csv" as csv_url %}
      {% component "unfold/components/button.html" with href=csv_url variant="default" form=None title=None %}Download CSV{% endcomponent %}
    </div>
    <div class="deal-table">
      <table>
        <thead>
          <tr><th>Column</th><th>Needed</th><th>Examples</th></tr>
        </thead>
        <tbody>
          <tr><td><code>merchant</code></td><td>Yes</td><td>Pearl Lane</td></tr>
          <tr><td><code>merchant_chinese_name</code></td><td>No</td><td>珍珠巷</td></tr>
          <tr><td><code>category</code></td><td>Yes</td><td>Convenience store · Restaurant · Drink · Other</td></tr>
          <tr><td><code>offer</code></td><td>No</td><td>Buy 1 get 1 · 20% off · 2nd item 40% off<br>買2送2 · 79折 · 第二件6折</td></tr>
          <tr><td><code>kind</code></td><td>No</td><td>BOGO · Discount · Other (an offer sets it for you)</td></tr>
          <tr><td><code>weekdays</code></td><td>No</td><td>Mon-Fri · Sat, Sun · 週一至週五</td></tr>
          <tr><td><code>valid_from</code>, <code>valid_to</code></td><td>Yes</td><td>2027-01-31 · 116/01/31 · 116年1月31日</td></tr>
          <tr><td><code>title_en</code>, <code>title_th</code>, …</td><td>At least one</td><td>Brown sugar milk tea, large</td></tr>
          <tr><td><code>terms_en</code>, <code>terms_th</code>, …</td><td>No</td><td>In store only.</td></tr>
        </tbody>
      </table>
    </div>
  </section>
{% endblock %}
