/* Shared by all guest pages. Each page sets --brand, on which white text has a contrast of 4.5. */

@font-face {
  font-family: Inter;
  src: url(inter.ttf);
  font-weight: 100 900;
  font-display: swap;
}

:root {
  --brand-dark: color-mix(in srgb, var(--brand) 70%, #000);
  --brand-text: color-mix(in srgb, var(--brand) 88%, #000);
  --brand-tint: color-mix(in srgb, var(--brand) 10%, #fff);
  --background: #faf7f1;
  --surface: #fff;
  --surface-muted: #f5f1e8;
  --border: #ebe5d8;
  --border-strong: #8b919c;
  --text: #111827;
  --text-secondary: #4b5563;
  --text-muted: #656c79;
  --amber-text: #92400e;
  --green-text: #065f46;
  --red-text: #b91c1c;
  color-scheme: light;
  -webkit-text-size-adjust: 100%;
}

*,
::before,
::after {
  box-sizing: border-box;
}

:where(body, h1, h2, h3, p, ul, ol, dl, dd, figure, fieldset) {
  margin: 0;
  padding: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

:where(ul, ol) {
  list-style: none;
}

h1 {
  font-size: 1.5rem;
  line-height: 1.2;
  letter-spacing: -0.01em;
}

h2,
h3 {
  font-size: 1.0625rem;
  line-height: 1.3;
}

strong {
  font-weight: 600;
}

a {
  color: var(--brand-text);
}

:focus-visible {
  outline: 2px solid var(--brand-text);
  outline-offset: 2px;
}

.icon {
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.secondary {
  color: var(--text-secondary);
}

.caption {
  color: var(--text-muted);
  font-size: 0.8125rem;
}

.amount {
  font-size: 1.375rem;
  font-weight: 700;
  white-space: nowrap;
}

.multiline {
  white-space: pre-line;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

/* Layout */

.container {
  max-width: 62rem;
  margin-inline: auto;
  padding-inline: 16px;
}

main.container {
  margin-top: -24px;
}

.narrow {
  max-width: 36rem;
  margin-inline: auto;
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 12px;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 12px;
}

.footer {
  padding-block: 20px 32px;
  color: var(--text-muted);
  font-size: 0.8125rem;
  text-align: center;
}

/* Header */

.hero {
  padding-block: 8px 48px;
  background: linear-gradient(160deg, var(--brand-dark), var(--brand));
  color: #fff;
}

.hero h1 {
  margin-block: 20px 4px;
}

.hero a {
  color: inherit;
}

.hero :focus-visible {
  outline-color: currentColor;
}

.hero-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 48px;
}

.wordmark {
  font-weight: 600;
  letter-spacing: 0.16em;
  text-transform: uppercase;
}

/* A logo is drawn for white paper. */
.logo {
  min-width: 0;
  max-width: 200px;
  height: 40px;
  padding: 6px 10px;
  border-radius: 10px;
  background: #fff;
  object-fit: contain;
}

.languages {
  position: relative;
  flex: none;
}

.languages summary {
  display: flex;
  align-items: center;
  gap: 4px;
  min-height: 44px;
  font-size: 0.875rem;
  font-weight: 600;
  list-style: none;
  cursor: pointer;
}

.languages summary::-webkit-details-marker {
  display: none;
}

.languages ul {
  position: absolute;
  right: 0;
  z-index: 2;
  width: max-content;
  padding: 4px;
  border-radius: 12px;
  background: var(--surface);
  box-shadow: 0 8px 24px #0003;
  color: var(--text);
}

.languages a {
  display: block;
  padding: 12px 32px 12px 12px;
  border-radius: 8px;
  text-decoration: none;
}

.languages a:hover,
.languages a[aria-current] {
  background: var(--brand-tint);
}

.languages a[aria-current] {
  font-weight: 600;
}

/* Cards and labels */

.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.message {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 32px 24px;
  text-align: center;
}

.message-icon {
  display: grid;
  place-items: center;
  width: 56px;
  height: 56px;
  margin-bottom: 8px;
  border-radius: 50%;
  background: var(--brand-tint);
  color: var(--brand-text);
}

.message-icon .icon {
  width: 28px;
  height: 28px;
}

.pill {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  padding: 3px 10px;
  border-radius: 999px;
  font-size: 0.75rem;
  font-weight: 600;
}

.pill .icon {
  width: 0.875rem;
  height: 0.875rem;
  stroke-width: 2.4;
}

.notice {
  display: flex;
  gap: 8px;
  padding: 12px;
  border-radius: 12px;
  font-size: 0.875rem;
  font-weight: 500;
}

.blue {
  background: #dbeafe;
  color: #1d4ed8;
}

.green {
  background: #d1fae5;
  color: var(--green-text);
}

.amber {
  background: #fef3c7;
  color: var(--amber-text);
}

.red {
  background: #fee2e2;
  color: var(--red-text);
}

.grey {
  background: #e5e7eb;
  color: #374151;
}

/* Buttons and forms */

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 48px;
  padding: 8px 20px;
  border: 1px solid transparent;
  border-radius: 12px;
  background: var(--brand);
  color: #fff;
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:is(:hover, :active) {
  background: var(--brand-dark);
}

.button.outlined {
  border-color: #c9ced6;
  background: var(--surface);
  color: var(--brand-text);
}

.button.outlined:is(:hover, :active) {
  background: var(--brand-tint);
}

.field {
  min-width: 0;
  border: 0;
}

.field > label,
.field > legend {
  display: block;
  margin-bottom: 6px;
  padding: 0;
  font-size: 0.875rem;
  font-weight: 600;
}

.field-pair {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(13rem, 100%), 1fr));
  gap: 12px;
}

/* Below 16 px, iOS zooms in on a focused control. */
.field > :is(input, select, textarea) {
  display: block;
  width: 100%;
  min-height: 48px;
  padding: 10px 12px;
  border: 1px solid var(--border-strong);
  border-radius: 12px;
  background-color: var(--surface);
  color: inherit;
  font: inherit;
  font-size: 1rem;
  text-align: left;
  appearance: none;
}

.field > select {
  padding-right: 40px;
  background: var(--surface) right 10px center / 22px no-repeat
    url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24' fill='none' stroke='%234b5563' stroke-width='2'%3E%3Cpath d='m7 10 5 5 5-5'/%3E%3C/svg%3E");
}

.field > :is(input, select, textarea):focus-visible {
  outline-offset: -1px;
}

.field > [aria-invalid] {
  border-color: var(--red-text);
  outline-color: var(--red-text);
}

.field-hint,
.field-error {
  margin-top: 4px;
  color: var(--text-muted);
  font-size: 0.8125rem;
}

.field-error {
  color: var(--red-text);
  font-weight: 500;
}

.choices {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.choice {
  display: flex;
  flex: 1 1 auto;
  align-items: center;
  gap: 8px;
  min-height: 48px;
  padding: 8px 12px;
  border: 1px solid var(--border-strong);
  border-radius: 12px;
  cursor: pointer;
}

.choice:has(:checked) {
  border-color: var(--brand);
  background: var(--brand-tint);
  box-shadow: inset 0 0 0 1px var(--brand);
}

input:is([type='radio'], [type='checkbox']) {
  flex: none;
  width: 18px;
  height: 18px;
  margin: 0;
  accent-color: var(--brand);
}

@media (min-width: 48rem) {
  .hero {
    padding-block: 16px 80px;
  }

  .hero h1 {
    margin-top: 40px;
    font-size: 2.125rem;
  }

  main.container {
    margin-top: -48px;
  }

  .card {
    padding: 24px;
  }

  .message {
    padding-block: 48px;
  }

  .stack {
    gap: 16px;
  }
}
