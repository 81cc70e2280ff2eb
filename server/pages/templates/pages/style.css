/* The color tokens of src/theme/colors.ts. */
:root {
  color-scheme: light dark;
  --background: #f8f8fd;
  --surface: #ffffff;
  --outline: #e5e7eb;
  --text: #1a1b2e;
  --text-subtle: #4b5563;
  --primary: #5b5ee9;
  --primary-text: #4f46e5;
  --danger: #b91c1c;
  --danger-text: #b91c1c;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0a0b14;
    --surface: #111320;
    --outline: #23263f;
    --text: #e2e8f0;
    --text-subtle: #94a3b8;
    --primary-text: #818cf8;
    --danger: #c62828;
    --danger-text: #f87171;
  }
}

* { box-sizing: border-box; margin: 0; }

body {
  max-width: 42rem;
  margin: 0 auto;
  padding: 16px;
  background: var(--background);
  color: var(--text);
  font: 1rem/1.55 "Noto Sans", system-ui, sans-serif;
  overflow-wrap: anywhere;
}

header { display: flex; align-items: center; gap: 12px; font-size: 1.125rem; font-weight: 700; }
main { display: grid; gap: 12px; margin: 48px 0 32px; }
footer { border-top: 1px solid var(--outline); padding: 8px 0; font-size: 0.875rem; }
nav { display: flex; flex-wrap: wrap; column-gap: 16px; }
nav a { padding: 12px 0; font-weight: 600; text-decoration: none; }

h1 { font-size: 2.25rem; line-height: 1.15; letter-spacing: -0.02em; }
h2 { font-size: 1.125rem; line-height: 1.3; }
p { color: var(--text-subtle); }
strong { color: var(--text); }
a { color: var(--primary-text); }
:focus-visible { outline: 2px solid var(--primary-text); outline-offset: 2px; }

.summary { margin-bottom: 12px; font-size: 1.125rem; }
.error { color: var(--danger-text); }

.card {
  display: grid;
  gap: 8px;
  padding: 16px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--surface);
}

label { font-size: 0.875rem; font-weight: 600; }

input, .button { width: 100%; min-height: 48px; padding: 12px; border-radius: 8px; font: inherit; }
input { border: 1px solid var(--text-subtle); background: var(--background); color: inherit; }
input[aria-invalid] { border-color: var(--danger-text); }

.button {
  margin-top: 8px;
  border: 0;
  background: var(--primary);
  color: #ffffff;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:active { opacity: 0.8; }
.button.danger { background: var(--danger); }
.button.secondary { margin-top: 0; background: none; color: var(--primary-text); }
