* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.4 'DM Sans',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
main,
form {
  display: grid;
  grid-template-columns: 100%;
  gap: 16px;
}
main {
  max-width: 480px;
  margin: auto;
  padding: 24px var(--size-gutter);
}
h1,
h2 {
  font:
    700 1.375rem/1.3 Sora,
    system-ui,
    sans-serif;
}
header,
.outcome {
  display: grid;
  gap: 4px;
  padding: 20px;
  background: var(--surface);
  border: 1px solid var(--hairline);
  border-radius: var(--radius-card);
}
header {
  background: linear-gradient(var(--accent-hue) 3px, var(--surface) 3px) no-repeat;
}
.eyebrow {
  color: var(--accent-ink);
  font-size: 0.875rem;
  font-weight: 600;
}
.muted {
  color: var(--muted);
  font-weight: 400;
}
.note {
  font-size: 0.875rem;
  text-align: center;
}
.field {
  display: grid;
  gap: 6px;
}
.caption {
  display: flex;
  justify-content: space-between;
  gap: 12px;
  font-size: 0.875rem;
  font-weight: 600;
}
.caption b {
  font-weight: inherit;
}
.caption span {
  flex: none;
}
input,
button {
  font: inherit;
  color: inherit;
  accent-color: var(--accent-hue);
}
.field > input,
.choices label {
  width: 100%;
  min-height: var(--size-input);
  padding: 0 14px;
  background: var(--surface);
  border: 1px solid var(--outline);
  border-radius: var(--radius-input);
}
.choices,
.choices label,
.tick {
  display: flex;
  align-items: center;
  gap: 10px;
}
.choices label:has(:checked) {
  background: var(--accent-tint);
  border-color: var(--accent-hue);
}
.choices input,
.tick input {
  flex: none;
  width: 24px;
  height: 24px;
}
.tick {
  min-height: var(--size-target);
}
.field > input[aria-invalid],
[aria-invalid] label {
  border-color: var(--danger-ink);
}
.problem {
  color: var(--danger-ink);
  font-size: 0.875rem;
}
.notice {
  padding: 12px 16px;
  background: var(--warning-tint);
  border: 1px solid var(--warning-border);
  border-radius: var(--radius-button);
}
.notice strong {
  color: var(--warning-ink);
}
.primary,
.secondary,
.quiet {
  display: grid;
  place-items: center;
  min-height: var(--size-button);
  padding: 8px 16px;
  border: 0;
  border-radius: var(--radius-button);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.primary {
  background: var(--accent-hue);
  color: var(--onAccent);
}
.secondary {
  background: var(--surface);
  color: var(--text);
  border: 1px solid var(--neutral-border);
}
.quiet {
  min-height: var(--size-target);
  background: none;
  color: var(--accent-ink);
}
button:active,
a:active {
  opacity: 0.75;
}
:focus-visible {
  outline: 2px solid var(--accent-ink);
  outline-offset: 2px;
}
.outcome {
  justify-items: center;
  gap: 8px;
  padding: 36px 20px;
  text-align: center;
}
svg {
  width: 72px;
  height: 72px;
  margin-bottom: 8px;
  padding: 18px;
  border-radius: 22px;
  background: var(--warning-tint);
  fill: none;
  stroke: var(--warning-ink);
  stroke-width: 2.5;
  stroke-linecap: round;
  stroke-linejoin: round;
}
svg.good {
  background: var(--success-tint);
  stroke: var(--success-ink);
}
