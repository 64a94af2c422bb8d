{% extends "admin/base_site.html" %}
{% load humanize static unfold %}

{% block extrastyle %}
  {{ block.super }}
  <link rel="stylesheet" href="{% static 'deals/admin.css' %}">
{% endblock %}

{% block content %}
  <form class="deal-preview" method="post">
    {% csrf_token %}
    <input type="hidden" name="upload_id" value="{{ upload.id }}">
    <h2 class="font-semibold text-important text-xl">Preview of {{ upload.file_name }}</h2>
    <p>
      Nothing is saved yet. Check how the dates and offers were read.
      After the import: {{ preview.build_report.format_summary }}
    </p>

    {% if preview.ignored_headers %}
      <p class="import-outcome" role="status">
        These columns are not in the template and are left out: {{ preview.ignored_headers|join:", " }}
      </p>
    {% endif %}

    <div class="flex gap-2">
      {% with deal_count=preview.list_changed_deals|length %}
        {% if deal_count %}
          {% component "unfold/components/button.html" with submit=1 title=None %}
            {% if upload.publish %}Publish {{ deal_count|intcomma }} deal{{ deal_count|pluralize }}{% else %}Save {{ deal_count|intcomma }} draft{{ deal_count|pluralize }}{% endif %}
          {% endcomponent %}
        {% endif %}
      {% endwith %}
      {% component "unfold/components/button.html" with href=request.path variant="default" title=None %}Choose another file{% endcomponent %}
    </div>

    <div class="deal-table">
      <table>
        <thead>
          <tr><th>Row</th><th>Deal</th><th>Offer</th><th>Category</th><th>Dates</th><th>Titles</th><th>Result</th></tr>
        </thead>
        <tbody>
          {% for row in shown_rows %}
            <tr>
              <td>{{ row.number }}</td>
              <td>{% include "deals/summary_cell.html" with deal=row.deal %}</td>
              <td>{% include "deals/offer_cell.html" with deal=row.deal %}</td>
              <td>{{ row.deal.get_category_display }}</td>
              <td>{% include "deals/validity_cell.html" with deal=row.deal %}</td>
              <td>{{ row.deal.title|length }} language{{ row.deal.title|length|pluralize }}</td>
              <td>
                <span class="deal-cell">
                  <b class="deal-outcome-{{ row.outcome|lower }}">{{ row.outcome }}</b>
                  <small>{{ row.skip_reason }}</small>
                </span>
              </td>
            </tr>
          {% endfor %}
        </tbody>
      </table>
    </div>
    {% if shown_rows|length < preview.rows|length %}
      <p>These are the first {{ shown_rows|length }} of {{ preview.rows|length|intcomma }} rows. All rows were checked.</p>
    {% endif %}
  </form>
{% endblock %}
