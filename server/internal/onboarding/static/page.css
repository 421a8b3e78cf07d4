/* The colours are those of src/constants/theme.ts. */
:root {
  color-scheme: light dark;
  --background: #f5f3ff;
  --surface: #ffffff;
  --border: #e4e1f2;
  --border-strong: #8a86a8;
  --text: #17153a;
  --text-muted: #5d5a78;
  --primary: #4f46e5;
  --primary-tint: #eae8fe;
  --danger: #c01a36;
  --danger-tint: #fee7ea;
  --on-fill: #ffffff;
  --hero-start: #4338ca;
  --hero-end: #7c3aed;
  --inline-end: right;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f0b1e;
    --surface: #1a1533;
    --border: #302957;
    --border-strong: #7a74a3;
    --text: #f5f3ff;
    --text-muted: #aba6c9;
    --primary: #a5b4fc;
    --primary-tint: #2a2560;
    --danger: #ff9aa8;
    --danger-tint: #431a28;
    --on-fill: #17153a;
    --hero-start: #312e81;
    --hero-end: #5b21b6;
  }
}

:root[dir='rtl'] {
  --inline-end: left;
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.5 Inter,
    system-ui,
    'Noto Sans Arabic',
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  padding: 40px 8px 68px;
  border-radius: 0 0 24px 24px;
  background:
    linear-gradient(to var(--inline-end), var(--hero-start), transparent),
    url(star.svg) var(--hero-end);
  color: #ffffff;
}
header div,
main,
nav {
  max-width: 520px;
  margin-inline: auto;
  padding-inline: 16px;
}
header strong {
  display: block;
  font-size: 1.75rem;
  font-weight: 800;
}
main,
form,
section,
ol {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
main {
  margin-top: -44px;
}
form,
section {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}
h1,
h2 {
  font-size: 1.25rem;
  font-weight: 800;
}
h2 {
  font-size: 1.0625rem;
}
main p {
  color: var(--text-muted);
}
label {
  font-size: 0.875rem;
  font-weight: 600;
}
input,
select,
code,
.button,
.banner {
  width: 100%;
  min-height: 52px;
  padding: 13px 14px;
  border: 1px solid transparent;
  border-radius: 14px;
  font:
    1rem/1.5 Inter,
    system-ui,
    'Noto Sans Arabic',
    sans-serif;
}
input,
select {
  margin-top: 4px;
  border-color: var(--border-strong);
  background: var(--surface);
  color: var(--text);
}
select {
  appearance: none;
  background: url(chevron.svg) no-repeat var(--inline-end) 12px center
    var(--surface);
}
section svg {
  align-self: center;
  color: var(--primary);
}
section:has(svg) {
  padding-block: 24px;
  text-align: center;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 1px;
}
label:has(small) :is(input, select) {
  border-color: var(--danger);
  outline-color: var(--danger);
}
small {
  display: block;
  margin-top: 4px;
  color: var(--danger);
  font-size: inherit;
  font-weight: 400;
}
.banner {
  background: var(--danger-tint);
  color: var(--danger);
}
.button {
  background: var(--primary);
  color: var(--on-fill);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button:active {
  scale: 0.96;
}
.secondary {
  background: var(--primary-tint);
  color: var(--primary);
}
code {
  border: 1px dashed var(--border-strong);
  font-family: ui-monospace, monospace;
  font-weight: 600;
  letter-spacing: 0.06em;
  text-align: center;
  user-select: all;
}
ol {
  padding: 0;
  counter-reset: step;
}
li {
  display: flex;
  align-items: baseline;
  gap: 12px;
}
li::before {
  content: counter(step);
  counter-increment: step;
  flex: 0 0 2em;
  border-radius: 10px;
  background: var(--primary-tint);
  color: var(--primary);
  font-weight: 600;
  line-height: 2;
  text-align: center;
}
nav {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  padding-block: 16px;
}
nav a {
  padding: 10px 16px;
  border-radius: 22px;
  color: var(--primary);
  font-weight: 600;
  text-decoration: none;
}
nav a[aria-current='true'] {
  background: var(--primary-tint);
}
