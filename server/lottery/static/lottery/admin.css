.winning-number {
  font-family: ui-monospace, monospace;
  letter-spacing: 0.04em;
}

.period-name,
.field-amount_twd {
  white-space: nowrap;
}

.period-name small {
  color: var(--color-base-400);
  display: block;
  font-size: 12px;
}

.load-status {
  align-items: center;
  display: flex;
  flex-wrap: wrap;
  gap: 4px 12px;
  max-width: 460px;
  white-space: normal;
}

.load-status progress {
  appearance: none;
  background: var(--color-base-700);
  border-radius: 3px;
  height: 6px;
  overflow: hidden;
  width: 120px;
}

.load-status progress::-webkit-progress-bar {
  background: none;
}

.load-status progress::-webkit-progress-value {
  background: var(--color-primary-600);
}

.incomplete-period input {
  accent-color: var(--color-primary-600);
}

.incomplete-period {
  align-items: center;
  background: rgb(255 197 61 / 15%);
  border-radius: var(--border-radius);
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
  justify-content: space-between;
  margin-bottom: 16px;
  padding: 16px;
}

.incomplete-period > div {
  display: grid;
  gap: 8px;
}

.incomplete-period h2 {
  color: #ffc53d;
  font-weight: 600;
}

.incomplete-period label {
  align-items: center;
  display: flex;
  gap: 8px;
}
