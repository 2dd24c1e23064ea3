.panel {
  padding: 0 20px 12px;
  overflow-y: auto;
  outline-offset: -2px;
  scrollbar-width: thin;
}
.panel h2 {
  margin: 20px 0 4px;
}
.panel h2:first-child {
  margin-top: 4px;
}
.panel p + ul {
  margin-top: 8px;
}

.row {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 8px 0;
}
.row > div,
.message {
  flex: 1;
  min-width: 0;
  overflow-wrap: anywhere;
}
li.row + li.row {
  border-top: 1px solid var(--hairline);
}
.callout {
  flex-wrap: wrap;
  margin-top: 8px;
  padding: 8px 8px 8px 14px;
  border-radius: 14px;
  background: var(--inset);
}
.callout > div {
  flex-basis: 110px;
}
.time {
  font-size: 20px;
  letter-spacing: -0.02em;
}
.jump {
  width: 112px;
}

.tour {
  counter-reset: step;
}
.tour li {
  position: relative;
  padding: 10px 0 10px 44px;
  counter-increment: step;
}
.tour li::before {
  position: absolute;
  top: 13px;
  left: 0;
  width: 32px;
  border-radius: 50%;
  background: var(--accentTint);
  color: var(--accentText);
  content: counter(step);
  font-weight: 700;
  line-height: 32px;
  text-align: center;
}

.inbox > .row {
  padding: 12px 12px 8px 20px;
}
.message {
  margin-left: 4px;
  text-align: left;
}
.message > * {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.message:hover strong {
  color: var(--accentText);
}
.empty {
  display: grid;
  justify-items: center;
  gap: 8px;
  max-width: 360px;
  margin: auto;
  padding: 0 20px 32px;
  text-align: center;
}

dialog {
  width: 640px;
  padding: 0;
  border: 1px solid var(--hairline);
  border-radius: 20px;
  background: var(--card);
  color: inherit;
}
dialog::backdrop {
  background: var(--scrim);
}
dialog .row {
  padding: 16px 20px;
  border-bottom: 1px solid var(--hairline);
}
dialog iframe {
  height: min(520px, 70dvh);
}
.bubble {
  max-width: 380px;
  margin: 20px;
  padding: 12px 16px;
  border-radius: 18px 18px 18px 4px;
  background: var(--inset);
  color: inherit;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
