:root {
  color-scheme: light dark;
  --accent: #ffb627;
  --on-accent: #1a1300;
  --background: #f6f4f0;
  --surface: #ffffff;
  --outline: #e0dcd4;
  --on-surface: #1a1917;
  --on-surface-variant: #64615b;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f0f11;
    --surface: #1b1b1f;
    --outline: #303037;
    --on-surface: #f5f3ef;
    --on-surface-variant: #a5a3a8;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--on-surface);
  font-family: Inter, system-ui, sans-serif;
  line-height: 1.5;
}

header {
  display: flex;
  align-items: flex-end;
  min-height: 36svh;
  background: var(--accent);
  color: var(--on-accent);
}

header > div,
main {
  width: 100%;
  max-width: 440px;
  margin-inline: auto;
  padding: 24px;
}

svg {
  display: block;
  width: 56px;
  height: 56px;
}

.brand {
  font-size: 2.5rem;
  font-weight: 700;
  letter-spacing: -0.03em;
  line-height: 1.3;
}

h1 {
  font-size: 1.5rem;
  letter-spacing: -0.02em;
}

.help,
.fallback,
dt {
  color: var(--on-surface-variant);
}

dl {
  margin-block: 24px 16px;
  padding: 16px;
  border: 1px solid var(--outline);
  border-radius: 16px;
  background: var(--surface);
  text-align: center;
}

dt,
.fallback {
  font-size: 0.8125rem;
}

dd {
  font-family: ui-monospace, monospace;
  font-size: 1.75rem;
  font-weight: 700;
  letter-spacing: 0.2em;
  text-indent: 0.2em;
  -webkit-user-select: all;
  user-select: all;
}

a {
  display: block;
  padding: 14px;
  border-radius: 16px;
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}

a:active {
  opacity: 0.8;
}

.fallback {
  margin-top: 16px;
  text-align: center;
}
