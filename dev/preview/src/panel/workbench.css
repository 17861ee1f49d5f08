.workbench {
  --surface: light-dark(#ffffff, #161d19);
  --muted-surface: light-dark(#f1f5f9, #202924);
  --border: light-dark(#e2e8f0, #2a352e);
  --muted-text: light-dark(#5b6b82, #94a39a);
  --primary: light-dark(#15803d, #4ade80);

  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: clamp(12px, 4vw, 56px);
  overflow: hidden;
  background: radial-gradient(
    circle at 35% 40%,
    light-dark(#f3f6ec, #16241b),
    light-dark(#d9e6d0, #080c0a)
  );
  color: light-dark(#0f172a, #f1f5f2);
  font:
    13px/1.35 Inter_400Regular,
    system-ui,
    sans-serif;
}

.phone {
  position: relative;
  flex: none;
  padding: 11px;
  border-radius: 58px;
  background: #101312;
  box-shadow:
    0 0 0 2px #4b524f,
    0 30px 60px rgb(5 46 22 / 30%);
}

.phone iframe {
  display: block;
  border: 0;
  border-radius: 47px;
  background: var(--surface);
}

.phone-large::after {
  content: "";
  position: absolute;
  top: 21px;
  left: calc(50% - 54px);
  width: 108px;
  height: 30px;
  border-radius: 15px;
  background: #101312;
}

.phone-small {
  padding: 56px 14px;
  border-radius: 44px;
}

.phone-small iframe {
  border-radius: 3px;
}

.panel {
  box-sizing: border-box;
  width: 372px;
  max-height: calc(100vh - 32px);
  overflow-y: auto;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--surface);
  accent-color: var(--primary);
}

.panel > * {
  display: grid;
  gap: 7px;
  padding: 12px 18px;
}

.panel section {
  border-top: 1px solid var(--border);
}

.panel h1 {
  margin: 0;
  font:
    24px/1 Fraunces_600SemiBold,
    Georgia,
    serif;
}

.panel h2,
.panel p {
  margin: 0;
  color: var(--muted-text);
  font-size: 12px;
}

.panel h2 {
  font-size: 11px;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.panel :is(button, select, input:not([type])) {
  box-sizing: border-box;
  height: 30px;
  padding: 0 10px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  white-space: nowrap;
}

.panel button {
  cursor: pointer;
}

.panel button.primary {
  min-width: 116px;
  border-color: var(--primary);
  background: var(--primary);
  color: light-dark(#ffffff, #052e16);
}

.panel :is(.field, .actions, .checkbox, .choices) {
  display: flex;
  align-items: center;
  gap: 8px;
}

.panel .field > span {
  flex: 0 0 76px;
}

.panel .field > :is(select, input, .choices) {
  flex: 1;
  min-width: 0;
}

.panel output {
  width: 40px;
  text-align: right;
}

.panel .checkbox {
  gap: 3px;
}

.panel .choices {
  gap: 0;
  padding: 2px;
  border-radius: 9px;
  background: var(--muted-surface);
}

.panel .choices button {
  flex: 1;
  height: 26px;
  padding: 0;
}

.panel .choices button[aria-pressed="false"] {
  border-color: transparent;
  background: none;
  color: var(--muted-text);
}

.panel .sign-in-code {
  color: var(--primary);
  font-size: 22px;
  letter-spacing: 0.08em;
  user-select: all;
}
