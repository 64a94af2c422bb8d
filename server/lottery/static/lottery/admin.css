.winning-number {
  font-family: ui-monospace, monospace;
  letter-spacing: 0.04em;
}

.load-status {
  align-items: center;
  display: flex;
  flex-wrap: wrap;
  gap: 4px 12px;
  max-width: 460px;
  white-space: normal;
}

.load-status progress,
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
