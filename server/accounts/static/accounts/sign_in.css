/* The tokens of src/theme.ts. */
:root {
  color-scheme: dark;
  --background: #1e1e1e;
  --surface: #272727;
  --surface-raised: #363636;
  --text: #f2f2f2;
  --text-muted: #a8a8a8;
  --on-accent: #121212;
  --accent: #ff5a1f;
  --info: #6cb4ff;
  --info-background: #6cb4ff26;
  --error: #ff7a85;
}

* {
  box-sizing: border-box;
  margin: 0;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

body {
  max-width: 440px;
  margin: 0 auto;
  padding: 48px 20px;
  background: var(--background);
  color: var(--text);
  font-family: 'Noto Sans', system-ui, sans-serif;
  line-height: 1.5;
}

header {
  margin-bottom: 24px;
  text-align: center;
}

h2 {
  font-size: 1.25rem;
}

label {
  font-weight: bold;
}

input {
  min-height: 52px;
  padding: 12px 16px;
  border: 0;
  border-radius: 15px;
  background: var(--surface-raised);
  color: inherit;
  font: inherit;
}

.card {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 16px;
  border-radius: 15px;
  background: var(--surface);
  list-style: none;
}

.badge {
  align-self: flex-start;
  padding: 4px 10px;
  border-radius: 999px;
  background: var(--info-background);
  color: var(--info);
  font-size: 0.75rem;
  font-weight: bold;
}

.button {
  padding: 12px 20px;
  border: 0;
  border-radius: 999px;
  background: var(--surface-raised);
  color: inherit;
  font: inherit;
  font-weight: bold;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.7;
}

.primary {
  margin-top: 8px;
  background: var(--accent);
  color: var(--on-accent);
}

.muted,
.messages li + li {
  color: var(--text-muted);
  font-size: 0.875rem;
}

.messages li:first-child {
  font-size: 1.25rem;
  font-weight: bold;
}

.error {
  color: var(--error);
  font-size: 0.875rem;
}

.error-code {
  margin-top: 16px;
  font-family: monospace;
  text-align: center;
}
