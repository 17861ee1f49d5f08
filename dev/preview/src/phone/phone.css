:root {
  color-scheme: light dark;
}

/* A small phone has a short status bar and no home indicator. */
.has-system-bars {
  --inset-top: 20px;
  --inset-bottom: 0px;
}

@media (min-height: 750px) {
  .has-system-bars {
    --inset-top: 47px;
    --inset-bottom: 34px;
  }
}

.has-system-bars * {
  scrollbar-width: none;
}

/* A page cannot set env(safe-area-inset-*), so this pads the element that measures them. */
.has-system-bars body > div[style*="safe-area-inset"] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

/* The status bar and the home indicator, which invert what lies under them. */
.has-system-bars body::before,
.has-system-bars body::after {
  content: "";
  position: fixed;
  z-index: 100000;
  pointer-events: none;
  background: #ffffff;
  mix-blend-mode: difference;
}

.has-system-bars body::before {
  inset: 0 calc(var(--inset-top) * 0.6) auto;
  height: var(--inset-top);
  mask:
    url('data:image/svg+xml,<svg xmlns="http://www.w3.org/2000/svg" width="44" height="16"><text x="4" y="13" font-family="system-ui,sans-serif" font-size="15" font-weight="600">9:41</text></svg>')
      left 60% no-repeat,
    url('data:image/svg+xml,<svg xmlns="http://www.w3.org/2000/svg" width="26" height="12"><rect x=".5" y=".5" width="22" height="11" rx="3" fill="none" stroke="black"/><rect x="2" y="2" width="19" height="8" rx="1.8"/><rect x="24" y="4" width="1.5" height="4" rx=".7"/></svg>')
      right 60% no-repeat;
}

.has-system-bars body::after {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: min(5px, var(--inset-bottom));
  border-radius: 3px;
}

.date-picker {
  box-sizing: border-box;
  width: 100%;
  min-height: 48px;
  padding: 0 14px;
  border: 1px solid;
  border-radius: 12px;
  font:
    15px Inter_400Regular,
    system-ui;
}

.system-sheet {
  box-sizing: border-box;
  width: 100%;
  max-width: none;
  margin: auto 0 0;
  padding: 20px 20px calc(16px + var(--inset-bottom, 0px));
  border: 0;
  border-radius: 22px 22px 0 0;
  background: light-dark(#f2f2f7, #1c1c1e);
  font:
    15px/1.4 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

.system-sheet::backdrop {
  background: rgb(0 0 0 / 40%);
}

.system-sheet h2 {
  margin: 0;
  font-size: 17px;
}

.system-sheet p {
  margin: 10px 0 0;
}

.system-sheet img {
  display: block;
  max-width: 100%;
  max-height: 180px;
  margin-top: 14px;
  border-radius: 12px;
}

.system-sheet button {
  width: 100%;
  height: 48px;
  margin-top: 18px;
  border: 0;
  border-radius: 12px;
  background: light-dark(#ffffff, #3a3a3c);
  font: inherit;
  font-weight: 600;
}
