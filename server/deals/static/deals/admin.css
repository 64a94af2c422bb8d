.deal-summary {
  align-items: center;
  display: flex;
  gap: 12px;
  min-width: 200px;
  text-align: left;
}

.deal-thumbnail {
  background: var(--color-base-800);
  border-radius: var(--border-radius);
  color: var(--color-base-400);
  display: grid;
  flex: none;
  height: 44px;
  place-items: center;
  width: 44px;
}

.deal-cell {
  display: grid;
  gap: 2px;
  overflow-wrap: anywhere;
}

.deal-cell strong {
  color: var(--color-base-100);
  font-weight: 600;
}

.deal-cell small {
  color: var(--color-base-400);
  font-size: 12px;
  font-weight: 400;
}

.field-weekdays #id_weekdays {
  flex-flow: row wrap;
  gap: 8px 20px;
}

/*
 * Shows the fields of the selected offer type, and any field with an error. django-unfold's
 * `conditional_fields` would bind the 12 inputs of a translated field to one value.
 */
form:has(#id_offer_type [value='']:not(:checked)) .field-kind,
form:has(#id_offer_type :checked:not([value='buyGet']))
  :is(.field-buy_quantity, .field-free_quantity):not(:has([aria-invalid])),
form:has(#id_offer_type :checked:is([value=''], [value='buyGet']))
  .field-percent_off:not(:has([aria-invalid])) {
  display: none;
}

.deal-template {
  margin-top: 32px;
}

.deal-preview {
  display: grid;
  gap: 16px;
}

.deal-table {
  border: 1px solid var(--color-base-800);
  border-radius: var(--border-radius);
  overflow-x: auto;
}

.deal-table table {
  width: 100%;
}

.deal-table :is(th, td) {
  padding: 10px 14px;
  text-align: left;
}

.deal-table th {
  color: var(--color-base-100);
  font-weight: 600;
}

.deal-table td {
  border-top: 1px solid var(--color-base-800);
}

.deal-outcome-new {
  color: #4cc38a;
}

.deal-outcome-updated {
  color: #6cb4ff;
}

.deal-outcome-skipped {
  color: #ffc53d;
}

/* Below this width django-unfold stacks each row and aligns its values to the right. */
@media (max-width: 1023px) {
  #result_list td > .deal-cell {
    text-align: right;
  }
}
