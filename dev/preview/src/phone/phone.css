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

/* Black over a light background and white over a dark one, with no gray over a photo. */
.status-bar > div,
.home-indicator {
  backdrop-filter: grayscale(1) brightness(0.9) contrast(1000) invert(1);
}

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 100000;
  pointer-events: none;
}

.status-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  inset: 0 calc(var(--inset-top) * 0.8) auto;
  height: var(--inset-top);
}

.home-indicator {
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
    15px/1.4 Inter_400Regular,
    system-ui;
  overflow-wrap: anywhere;
}

.system-sheet::backdrop {
  background: rgb(0 0 0 / 40%);
}

.system-sheet h2 {
  margin: 0;
  font:
    17px/1.4 Inter_600SemiBold,
    system-ui;
}

.system-sheet small {
  color: light-dark(#5b6b82, #a1a1aa);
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
  font:
    15px Inter_600SemiBold,
    system-ui;
  cursor: pointer;
}
