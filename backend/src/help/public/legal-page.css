body {
  max-width: 720px;
  line-height: 1.55;
}
article {
  display: grid;
  gap: 12px;
  padding-top: 16px;
}
h2 {
  margin-top: 20px;
  font-size: 1.125rem;
}
p {
  color: var(--text);
}
.edition,
dd {
  color: var(--quietText);
}
ul {
  display: grid;
  gap: 8px;
  padding-left: 20px;
}
li::marker {
  color: var(--accentText);
}
dl {
  padding: 16px;
  border: 1px solid var(--hairline);
  border-radius: 16px;
  background: var(--card);
}
dt {
  font-weight: 600;
}
dd + dt {
  margin-top: 12px;
}
footer {
  display: flex;
  flex-wrap: wrap;
  column-gap: 24px;
  margin-top: 16px;
  padding: 12px 0 24px;
  border-top: 1px solid var(--hairline);
}
footer a {
  padding: 10px 0;
  color: var(--accentText);
  font-weight: 600;
  overflow-wrap: anywhere;
}
