@font-face {
  font-family: 'Noto Sans';
  font-weight: 400;
  font-display: swap;
  src: url('NotoSans-Regular-Latin.woff2');
}

@font-face {
  font-family: 'Noto Sans';
  font-weight: 700;
  font-display: swap;
  src: url('NotoSans-Bold-Latin.woff2');
}

:root {
  --background: #f6f7fb;
  --surface: #ffffff;
  --border: #e5e7eb;
  --text: #0f172a;
  --text-secondary: #5b6980;
  --primary: #1f3df5;
  --on-primary: #ffffff;
  --primary-tint: #e9eeff;
  --danger: #c81e1e;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b1020;
    --surface: #151d33;
    --border: #263150;
    --text: #f8fafc;
    --text-secondary: #9aa8bf;
    --primary: #8fa2ff;
    --on-primary: #0b1020;
    --primary-tint: #212c5c;
    --danger: #fb8a8a;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem/1.47 'Noto Sans',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

.column {
  display: grid;
  gap: 12px;
  max-width: 460px;
  margin-inline: auto;
  padding-inline: 16px;
}

header {
  padding-block: 24px 64px;
  background: linear-gradient(135deg, #0b1550, #1f3df5);
  color: #ffffff;
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-bottom: 20px;
  font-size: 1.25rem;
  font-weight: 700;
}

.brand svg {
  width: 32px;
  fill: none;
  stroke: currentColor;
  stroke-width: 5;
  stroke-linecap: round;
}

h1 {
  font-size: 1.625rem;
  font-weight: 700;
  line-height: 1.23;
}

h2 {
  font-size: 1.0625rem;
}

a {
  color: var(--primary);
}

main {
  margin-top: -40px;
}

.card {
  display: grid;
  gap: 12px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.invite {
  padding: 14px 8px;
  border: 1.5px dashed var(--primary);
  border-radius: 12px;
  text-align: center;
}

.invite h2,
.note {
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 400;
  text-align: center;
}

.code {
  font-size: 1.875rem;
  font-weight: 700;
  letter-spacing: 0.12em;
  -webkit-user-select: all;
  user-select: all;
}

.button {
  display: grid;
  flex: 1 1 8em;
  place-items: center;
  min-height: 52px;
  padding-inline: 16px;
  border: 0;
  border-radius: 26px;
  background: var(--primary-tint);
  color: var(--primary);
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  transform: scale(0.98);
}

.button.primary {
  background: var(--primary);
  color: var(--on-primary);
}

.button.danger {
  background: var(--danger);
  color: var(--on-primary);
}

label {
  font-weight: 600;
}

input {
  min-height: 52px;
  padding-inline: 14px;
  border: 1px solid var(--text-secondary);
  border-radius: 12px;
  background: none;
  color: inherit;
  font: inherit;
  font-size: 1rem;
}

.error {
  color: var(--danger);
}

.stores {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}

ol,
ul {
  display: grid;
  gap: 6px;
  padding-inline-start: 22px;
}

li::marker {
  color: var(--primary);
  font-weight: 700;
}

footer {
  padding-block: 16px 32px;
}
