{% extends "admin/index.html" %}
{% load humanize static %}

{% block extrastyle %}
  {{ block.super }}
  <link rel="stylesheet" href="{% static 'deals/admin.css' %}">
  <link rel="stylesheet" href="{% static 'operations/dashboard.css' %}">
{% endblock %}

{% block content %}
  <div class="dashboard-sections">
    <section>
      <h2>Needs doing</h2>
      <ul class="dashboard-card dashboard-rows">
        {% for item in action_items %}
          <li>
            <a class="dashboard-row severity-{{ item.severity }}" href="{{ item.url }}">
              <span class="dashboard-icon" aria-hidden="true"><span class="material-symbols-outlined">{{ item.icon }}</span></span>
              <span class="dashboard-row-text">
                <strong>{{ item.title }}</strong>
                <span>{{ item.detail|truncatechars:180 }}</span>
              </span>
              <span class="dashboard-link">{{ item.link_label }}</span>
            </a>
          </li>
        {% empty %}
          <li class="dashboard-row severity-none">
            <span class="dashboard-icon" aria-hidden="true"><span class="material-symbols-outlined">check</span></span>
            <span class="dashboard-row-text">
              <strong>All up to date</strong>
              <span>The latest numbers are published and nothing is waiting.</span>
            </span>
          </li>
        {% endfor %}
      </ul>
    </section>

    <section>
      <h2>In the app now</h2>
      <div class="dashboard-statistics">
        {% for statistic in statistics %}
          <a class="dashboard-card dashboard-row" href="{{ statistic.url }}">
            <span class="dashboard-icon" aria-hidden="true"><span class="material-symbols-outlined">{{ statistic.icon }}</span></span>
            <span class="dashboard-row-text">
              <strong>{{ statistic.value }}</strong>
              <span>{{ statistic.label }}</span>
            </span>
          </a>
        {% endfor %}
      </div>
    </section>

    <div class="dashboard-columns">
      {% if ending_deals %}
        <section>
          <h2>Deals ending next</h2>
          <ul class="dashboard-card dashboard-rows">
            {% for deal in ending_deals %}
              <li>
                <a class="dashboard-row dashboard-deal" href="{% url 'admin:deals_deal_change' deal.id %}">
                  {% include "deals/summary_cell.html" %}
                  <span class="whitespace-nowrap">{{ deal.valid_to|naturalday:"j M"|capfirst }}</span>
                </a>
              </li>
            {% endfor %}
          </ul>
        </section>
      {% endif %}
      {% if language_coverage %}
        <section>
          <h2>Translated deals and articles</h2>
          <div class="dashboard-card dashboard-coverage">
            {% for coverage in language_coverage %}
              <label class="severity-{% if coverage.percent == 100 %}none{% else %}warning{% endif %}">
                <span>{{ coverage.language.label }}</span>
                <b>{{ coverage.percent }}%</b>
                <progress max="100" value="{{ coverage.percent }}"></progress>
              </label>
            {% endfor %}
          </div>
        </section>
      {% endif %}
    </div>
  </div>
{% endblock %}
