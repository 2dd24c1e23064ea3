* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    14px/1.4 Inter,
    system-ui,
    sans-serif;
  -webkit-font-smoothing: antialiased;
}
h1,
h2,
h3,
p,
ul,
ol,
figure {
  margin: 0;
  padding: 0;
  list-style: none;
}
h1 {
  font-size: 18px;
  letter-spacing: -0.02em;
}
h1 span {
  color: var(--quietText);
  font-weight: 400;
}
h2,
h3 {
  font-size: 16px;
}
strong {
  display: block;
  font-weight: 600;
}
small {
  display: block;
  font-size: 13px;
}
p,
small {
  color: var(--quietText);
}

main {
  display: grid;
  grid-template-columns: minmax(420px, 560px) minmax(720px, 1fr);
  gap: 28px;
  max-width: 1560px;
  height: 100dvh;
  min-height: 660px;
  max-height: 980px;
  margin: auto;
  padding: 20px;
}
.tools {
  display: flex;
  flex-direction: column;
  gap: 12px;
  min-width: 0;
  min-height: 0;
}
header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 10px;
}
header nav {
  display: flex;
  gap: 8px;
  margin-left: auto;
}
.logo {
  width: 36px;
  border-radius: 10px;
  background: var(--accent);
  fill: var(--onAccent);
  fill-rule: evenodd;
}
.card {
  display: flex;
  flex-direction: column;
  min-height: 0;
  overflow: hidden;
  border: 1px solid var(--hairline);
  border-radius: 16px;
  background: var(--card);
}
.tabs {
  flex: 0 1 464px;
}
.inbox {
  flex: 1 0 200px;
}

.phones {
  display: flex;
  justify-content: center;
  gap: 24px;
  min-height: 0;
}
.phone {
  display: flex;
  flex: 0 1 406px;
  flex-direction: column;
  gap: 12px;
  min-width: 0;
}
.phone figcaption {
  display: flex;
  align-items: center;
  gap: 8px;
  height: 36px;
  padding: 0 8px;
}
.phone figcaption strong {
  margin-right: auto;
  font-size: 16px;
  font-weight: 700;
}
.bezel {
  flex: 1;
  overflow: hidden;
  border: 8px solid var(--backdrop);
  border-radius: 36px;
  box-shadow:
    0 0 0 1.5px var(--fieldBorder),
    0 12px 28px var(--shadow);
}
iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

@media (max-width: 1207px) {
  main {
    grid-template-columns: minmax(0, 1fr);
    max-width: 876px;
    height: auto;
    max-height: none;
  }
  .tabs {
    flex: none;
  }
  .inbox {
    flex: 0 0 300px;
  }
  .phones {
    flex-wrap: wrap;
  }
  .phone {
    flex: 1 1 336px;
    max-width: 406px;
    height: 800px;
  }
}
