{% extends "admin/base_site.html" %}
{% load admin_urls unfold %}

{% block content %}
  <div class="file-import">
    <h2 class="font-semibold text-important text-xl">{{ title }}</h2>
    <p>{{ import_help_text }} The file may be up to {{ max_file_megabytes }} MB.</p>

    {% if form.non_field_errors %}
      <section class="import-outcome import-outcome-failed" role="alert">
        <h3>Nothing was saved.</h3>
        <ul>
          {% for error in form.non_field_errors %}<li>{{ error }}</li>{% endfor %}
        </ul>
      </section>
    {% elif report %}
      <section class="import-outcome" role="status">
        <h3>{{ report.format_summary }}</h3>
        <ul>
          {% for skipped_row in report.skipped_rows %}<li>{{ skipped_row }}</li>{% endfor %}
        </ul>
      </section>
    {% endif %}

    {% component "unfold/components/card.html" %}
      <form method="post" enctype="multipart/form-data" novalidate>
        {% csrf_token %}
        {% for field in form %}
          {% include "unfold/helpers/field.html" %}
        {% endfor %}
        <div class="flex gap-2">
          {% component "unfold/components/button.html" with submit=1 form=None title=None %}{{ submit_label|default:"Import" }}{% endcomponent %}
          {% url opts|admin_urlname:"changelist" as changelist_url %}
          {% component "unfold/components/button.html" with href=changelist_url variant="default" form=None title=None %}Back to the list{% endcomponent %}
        </div>
      </form>
    {% endcomponent %}
  </div>
{% endblock %}
