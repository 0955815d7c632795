:root {
  color-scheme: light dark;
  --page: #f2f4f8;
  --card: #ffffff;
  --hairline: #e2e7ef;
  --text-strong: #0f172a;
  --text: #334155;
  --text-dim: #566479;
  --accent: #04724d;
  --accent-tint: #e1f1ec;
  --error: #ba2532;
  --button: #08875d;
  --button-danger: #ba2532;
  --button-text: #ffffff;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #0a0d14;
    --card: #11151f;
    --hairline: #1c2230;
    --text-strong: #f8fafc;
    --text: #cbd5e1;
    --text-dim: #94a3b8;
    --accent: #34d399;
    --accent-tint: #152c2e;
    --error: #f87171;
  }
}

* {
  box-sizing: border-box;
}

body {
  max-width: 632px;
  margin: 0 auto;
  padding: 24px 16px;
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.5 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 20px;
  color: var(--text-strong);
  font-size: 1.25rem;
  font-weight: 700;
  letter-spacing: -0.02em;
}

main {
  padding: clamp(20px, 5vw, 32px);
  border: 1px solid var(--hairline);
  border-radius: 16px;
  background: var(--card);
}

h1,
h2,
label,
strong {
  color: var(--text-strong);
}

h1 {
  margin: 0 0 16px;
  font-size: 1.625rem;
  line-height: 1.2;
  letter-spacing: -0.02em;
}

h2 {
  margin: 28px 0 0;
  font-size: 1.125rem;
  letter-spacing: -0.02em;
}

p {
  margin: 12px 0 0;
}

a {
  color: var(--accent);
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.summary {
  padding: 16px;
  border-radius: 12px;
  background: var(--accent-tint);
  color: var(--text-strong);
}

label {
  display: block;
  margin: 24px 0 8px;
  font-size: 0.875rem;
  font-weight: 600;
}

input,
button {
  width: 100%;
  min-height: 56px;
  padding: 0 16px;
  border-radius: 12px;
  font: inherit;
}

input {
  border: 1px solid var(--text-dim);
  background: var(--card);
  color: var(--text-strong);
}

input:has(+ .error) {
  border-color: var(--error);
}

.code {
  font:
    600 1.375rem ui-monospace,
    monospace;
  letter-spacing: 0.2em;
  text-align: center;
}

.hint,
.error {
  margin-top: 8px;
  font-size: 0.875rem;
}

.hint {
  color: var(--text-dim);
}

.error {
  color: var(--error);
}

button {
  margin-top: 24px;
  border: 0;
  background: var(--button);
  color: var(--button-text);
  font-weight: 600;
  cursor: pointer;
}

button.danger {
  background: var(--button-danger);
}

button:hover,
button:active {
  filter: brightness(0.88);
}

.cancel {
  display: block;
  margin-top: 8px;
  padding: 12px;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}

footer {
  display: flex;
  justify-content: center;
  margin-top: 12px;
  font-size: 0.875rem;
}

footer a {
  padding: 12px;
  color: var(--text-dim);
}
