button,
input {
  border: 0;
  color: inherit;
  font: inherit;
}
button {
  padding: 0;
  background: none;
  cursor: pointer;
}
button:disabled {
  opacity: 0.5;
  cursor: default;
}
:focus-visible,
.segments label:has(:focus-visible) {
  outline: 2px solid var(--accentText);
  outline-offset: 2px;
}

.button,
.copy {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 8px;
  height: 34px;
  padding: 0 12px;
  border-radius: 10px;
  font-size: 13px;
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
}
.button {
  background: var(--accentTint);
  color: var(--accentText);
}
.copy {
  border: 1px solid var(--hairline);
  background: var(--card);
  font-variant-numeric: tabular-nums;
  user-select: text;
}
.copy svg {
  width: 14px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.4;
  stroke-linecap: round;
  opacity: 0.7;
}
.button.primary,
.button[aria-pressed='true'],
.copy.accent {
  border-color: transparent;
  background: var(--accent);
  color: var(--onAccent);
}
:is(.button, .copy):not(:disabled):hover {
  box-shadow: inset 0 0 0 1px var(--accent);
}
:is(.button, .copy):not(:disabled):active {
  scale: 0.97;
}
.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin: 8px 0;
}

.segments {
  display: flex;
  margin: 12px;
  padding: 4px;
  border-radius: 12px;
  background: var(--inset);
}
.segments label {
  position: relative;
  flex: auto;
  padding: 8px 0;
  border-radius: 9px;
  color: var(--quietText);
  font-size: 13px;
  font-weight: 600;
  text-align: center;
}
.segments label:has(:checked) {
  background: var(--accent);
  color: var(--onAccent);
}
.segments input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  opacity: 0;
  cursor: pointer;
}

input[type='search'] {
  width: 190px;
  height: 34px;
  margin-left: auto;
  padding: 0 12px;
  border-radius: 10px;
  background: var(--inset);
  font-size: 13px;
}
::placeholder {
  color: var(--quietText);
}

.badge {
  flex: none;
  min-width: 44px;
  padding: 4px 8px;
  border-radius: 8px;
  background: var(--cautionTint);
  color: var(--caution);
  font-size: 12px;
  font-weight: 600;
  text-align: center;
}
.badge.mail {
  background: var(--accentTint);
  color: var(--accentText);
}
.badge.sms {
  background: var(--goodTint);
  color: var(--good);
}
.banner {
  padding: 10px 16px;
  border-radius: 12px;
  background: var(--cautionTint);
  color: var(--caution);
}
.toast {
  position: fixed;
  bottom: 32px;
  left: 32px;
  max-width: calc(100vw - 64px);
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--inverse);
  box-shadow: 0 8px 24px var(--shadow);
  color: var(--onInverse);
  font-weight: 600;
  pointer-events: none;
}
