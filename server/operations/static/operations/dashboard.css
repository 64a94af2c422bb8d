.dashboard-sections {
  --severity-color: var(--color-primary-500);

  display: grid;
  gap: 32px;
  max-width: 1200px;
  padding-bottom: 32px;
}

.severity-urgent {
  --severity-color: #ff7a85;
}

.severity-warning {
  --severity-color: #ffc53d;
}

.severity-routine {
  --severity-color: #6cb4ff;
}

.severity-none {
  --severity-color: #4cc38a;
}

.dashboard-sections section {
  display: grid;
  gap: 12px;
  grid-template-rows: auto 1fr;
}

.dashboard-sections h2 {
  color: var(--color-base-100);
  font-size: 18px;
  font-weight: 600;
}

.dashboard-columns {
  display: grid;
  gap: 32px 12px;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 400px), 1fr));
}

.dashboard-card {
  background: #272727;
  border-radius: 15px;
  overflow: hidden;
}

.dashboard-rows li + li {
  border-top: 1px solid var(--color-base-900);
}

.dashboard-row {
  align-items: center;
  display: flex;
  gap: 14px;
  padding: 14px 16px;
}

a.dashboard-row:is(:hover, :focus-visible) {
  background: var(--color-base-800);
  outline-offset: -2px;
}

.dashboard-deal {
  justify-content: space-between;
}

.dashboard-icon {
  background: color-mix(in srgb, currentColor 15%, transparent);
  border-radius: 12px;
  color: var(--severity-color);
  display: grid;
  flex: none;
  height: 44px;
  place-items: center;
  width: 44px;
}

.dashboard-icon .material-symbols-outlined {
  font-size: 22px;
}

.dashboard-row-text {
  color: var(--color-base-400);
  display: grid;
  flex: 1;
  gap: 2px;
  overflow-wrap: anywhere;
}

.dashboard-row-text strong {
  color: var(--color-base-100);
  font-size: 15px;
  font-weight: 600;
}

.dashboard-link {
  background: #363636;
  border-radius: 999px;
  color: var(--color-base-100);
  font-weight: 600;
  padding: 8px 16px;
  white-space: nowrap;
}

.severity-urgent .dashboard-link {
  background: var(--color-primary-600);
  color: var(--color-base-950);
}

.dashboard-statistics {
  display: grid;
  gap: 12px;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 220px), 1fr));
}

.dashboard-statistics strong {
  font-size: 24px;
  line-height: 1.2;
}

.dashboard-coverage {
  align-content: space-between;
  display: grid;
  gap: 16px 24px;
  grid-template-columns: 1fr 1fr;
  padding: 20px;
}

.dashboard-coverage label {
  align-content: end;
  display: grid;
  gap: 6px;
  grid-template-columns: 1fr auto;
}

.dashboard-coverage progress {
  appearance: none;
  background: var(--color-base-700);
  border-radius: 3px;
  grid-column: span 2;
  height: 6px;
  overflow: hidden;
  width: 100%;
}

.dashboard-coverage progress::-webkit-progress-bar {
  background: none;
}

.dashboard-coverage progress::-webkit-progress-value {
  background: var(--severity-color);
}

.dashboard-coverage progress::-moz-progress-bar {
  background: var(--severity-color);
}

@media (max-width: 640px) {
  .dashboard-link {
    display: none;
  }
}
