/* White on the accent color has a contrast of 3.1; the app's onAccent color has 6.0. */
html .bg-primary-600.text-white,
html .bg-primary-600 .text-white,
#changelist-actions,
#changelist-actions .material-symbols-outlined {
  color: var(--color-base-950);
}

#changelist-actions option,
#changelist-actions button[name='index'] {
  background: var(--color-base-950);
  color: var(--color-base-100);
}

/* django-unfold's red for field errors has a contrast of 4.4; this one has 6.6. */
html.dark .dark\:text-red-500 {
  color: #ff7a85;
}

.sign-in-logo {
  height: 72px;
  margin-bottom: 20px;
}

.translation-inputs {
  display: grid;
  gap: 12px 16px;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 320px), 1fr));
  width: 100%;
}

.translation-inputs label {
  color: var(--color-base-400);
  display: block;
  font-size: 12px;
  margin-bottom: 4px;
}

.file-import {
  display: grid;
  gap: 16px;
  max-width: 720px;
}

.import-outcome {
  background: color-mix(in srgb, currentColor 15%, transparent);
  border-radius: var(--border-radius);
  color: #ffc53d;
  padding: 16px;
}

.import-outcome-failed {
  color: #ff7a85;
}

.import-outcome h3 {
  font-weight: 600;
  margin-bottom: 8px;
}

.import-outcome ul {
  color: var(--color-base-100);
  line-height: 1.6;
  max-height: 320px;
  overflow-wrap: anywhere;
  overflow-y: auto;
}
