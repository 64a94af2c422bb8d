<div class="translation-inputs">
  {% for widget in widget.subwidgets %}
    <div>
      <label for="{{ widget.attrs.id }}">{{ widget.language_label }}</label>
      {% include widget.template_name %}
    </div>
  {% endfor %}
</div>
