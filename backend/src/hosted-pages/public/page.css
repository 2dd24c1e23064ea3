@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('/assets/fonts/inter-latin-400-normal.woff2');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('/assets/fonts/inter-latin-600-normal.woff2');
}
@font-face {
  font-family: Inter;
  font-weight: 700;
  font-display: swap;
  src: url('/assets/fonts/inter-latin-700-normal.woff2');
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 2px solid var(--accentText);
  outline-offset: 2px;
}

body {
  display: flex;
  flex-direction: column;
  max-width: 480px;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 0 20px;
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.45 Inter,
    system-ui,
    sans-serif;
  -webkit-tap-highlight-color: transparent;
}
main,
section {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 16px;
}
h1 {
  font-size: 1.625rem;
  line-height: 1.2;
  letter-spacing: -0.02em;
}
h1:focus-visible {
  outline: none;
}
p {
  color: var(--quietText);
}
button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
button:active,
.button:active {
  opacity: 0.7;
}
button:disabled {
  opacity: 0.5;
  cursor: default;
}

.brand {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  height: 56px;
  font-size: 1.125rem;
  font-weight: 700;
  letter-spacing: -0.02em;
}
.brand svg {
  width: 28px;
  border-radius: 8px;
  background: var(--accent);
  fill: var(--onAccent);
}

.icon {
  flex: none;
  width: 22px;
  height: 22px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.7;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.disc {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 50%;
  background: var(--accentTint);
  color: var(--accentText);
}
.disc.large {
  width: 96px;
  height: 96px;
  margin-bottom: 8px;
}
.disc.large .icon {
  width: 44px;
  height: 44px;
}
.good {
  background: var(--goodTint);
  color: var(--good);
}
.caution {
  background: var(--cautionTint);
  color: var(--caution);
}
.bad {
  background: var(--badTint);
  color: var(--bad);
}

.message {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 12px;
  text-align: center;
  text-wrap: balance;
}

.actions {
  position: sticky;
  bottom: 0;
  display: flex;
  flex-direction: column;
  gap: 4px;
  margin: auto -20px 0;
  padding: 12px 20px max(16px, env(safe-area-inset-bottom));
  background: var(--page);
}
.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 56px;
  padding: 8px 16px;
  border-radius: 16px;
  background: var(--accent);
  color: var(--onAccent);
  font-weight: 600;
  text-decoration: none;
}
.button.quiet {
  min-height: 44px;
  background: none;
  color: var(--accentText);
}
