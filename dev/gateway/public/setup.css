* {
  box-sizing: border-box;
  margin: 0;
}
:focus-visible {
  outline: 2px solid var(--accentText);
  outline-offset: -2px;
}
body {
  max-width: 460px;
  margin: 0 auto;
  padding: 0 20px 28px;
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.4 Inter,
    sans-serif;
}
button,
input {
  color: inherit;
  font: inherit;
}
button {
  border: 0;
  cursor: pointer;
}
button:active {
  opacity: 0.7;
}
h1 {
  margin: 8px 0;
  font-size: 1.625rem;
  line-height: 1.2;
  letter-spacing: -0.02em;
}
h2 {
  margin: 24px 0 12px;
  font-size: 1rem;
}
p,
small {
  color: var(--quietText);
}
small {
  display: block;
  font-size: 0.875rem;
  font-weight: 400;
}

header {
  display: flex;
  align-items: center;
  gap: 8px;
  height: 60px;
}
header a {
  margin-left: auto;
  padding: 12px 0;
  color: var(--accentText);
  font-weight: 600;
  text-decoration: none;
}
.badge {
  padding: 4px 10px;
  border-radius: 99px;
  background: var(--cautionTint);
  color: var(--caution);
  font-size: 0.75rem;
  font-weight: 600;
}

.choices {
  overflow: hidden;
  border: 1px solid var(--hairline);
  border-radius: 16px;
}
.choice {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  padding: 12px 16px;
  background: var(--card);
  text-align: left;
}
.choice + .choice {
  border-top: 1px solid var(--hairline);
}
.choice:hover {
  background: var(--accentTint);
}
.choice strong {
  font-weight: 600;
}
.choice svg {
  flex: none;
  width: 56px;
  border-radius: 7px;
  background: var(--good);
  fill: var(--card);
}
.choice .declines {
  background: var(--bad);
}
.choice .declines_on_renewal {
  background: var(--caution);
}

.fields {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}
.fields > :not(.half) {
  grid-column: span 2;
}
label {
  color: var(--quietText);
  font-size: 0.875rem;
  font-weight: 600;
}
input {
  width: 100%;
  height: 56px;
  margin: 4px 0;
  padding: 0 16px;
  border: 1px solid var(--fieldBorder);
  border-radius: 12px;
  background: var(--card);
  color: var(--text);
  font-size: 1rem;
  font-weight: 400;
}
input[aria-invalid] {
  border-color: var(--bad);
  outline-color: var(--bad);
}
[role='alert'] {
  color: var(--bad);
}
.primary {
  display: grid;
  place-items: center;
  min-height: 52px;
  border-radius: 16px;
  background: var(--accent);
  color: var(--onAccent);
  font-weight: 600;
  text-decoration: none;
}
a.primary {
  margin-top: 24px;
}
