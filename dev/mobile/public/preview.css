html {
  --desk: #dcdfe7;
  --background: #f4f5f7;
  --surface: #ffffff;
  --text: #0d1321;
  --text-secondary: #566074;
  --track: #c4c8cf;
  height: 100%;
  color: var(--text);
  color-scheme: light dark;
  font-family: Inter_400Regular, system-ui, sans-serif;
}

@media (prefers-color-scheme: dark) {
  html {
    --desk: #232b3b;
    --background: #0b0f17;
    --surface: #161c28;
    --text: #f3f5f9;
    --text-secondary: #a3adbf;
    --track: #3b465b;
  }
}

body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: var(--background);
}

body * {
  scrollbar-width: none;
}

#root {
  display: flex;
  height: 100%;
}

/* react-native-safe-area-context reads the insets from the padding of this hidden element. */
body > div[style*='safe-area-inset'] {
  padding: 50px 0 28px !important;
}

#status-bar {
  position: fixed;
  inset: 0 0 auto;
  z-index: 10000;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 50px;
  padding: 4px 28px 0 40px;
  box-sizing: border-box;
  font:
    16px Inter_600SemiBold,
    system-ui,
    sans-serif;
  pointer-events: none;
}

html:has(#airplaneMode:checked) :is(#signal-icon, #wifi-icon) {
  opacity: 0.2;
}

#banners {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 10001;
}

.banner {
  display: grid;
  gap: 2px;
  width: 100%;
  padding: 12px 18px;
  border: 0;
  border-radius: 22px;
  background: var(--surface);
  box-shadow: 0 8px 32px #0d132147;
  color: inherit;
  font: inherit;
  font-size: 14px;
  line-height: 19px;
  text-align: left;
  overflow-wrap: anywhere;
  cursor: pointer;
}

:is(.banner strong, #controls h2) {
  font-family: Inter_600SemiBold, system-ui, sans-serif;
  font-weight: normal;
}

#controls {
  display: none;
  width: 260px;
  padding: 4px 20px;
  border-radius: 18px;
  background: var(--surface);
}

#controls p {
  color: var(--text-secondary);
  font-size: 14px;
  line-height: 20px;
}

#controls label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 44px;
  cursor: pointer;
}

#controls input {
  width: 44px;
  height: 26px;
  margin: 0;
  border-radius: 13px;
  appearance: none;
  background: radial-gradient(circle, #fff 10px, transparent 11px) left / 26px no-repeat var(--track);
  transition: background 150ms;
  cursor: inherit;
}

#controls input:checked {
  background-color: #1f5af0;
  background-position: right;
}

@media (min-width: 760px) {
  html {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 40px;
    overflow: hidden;
    background: var(--desk);
  }

  body {
    width: 390px;
    height: min(844px, 100% - 40px);
    border-radius: 44px;
    box-shadow:
      0 0 0 8px #05070c,
      0 24px 64px #0d132159;
    /* Makes the body the containing block of fixed elements, such as modals. */
    transform: translateZ(0);
  }

  #controls:not([hidden]) {
    display: block;
  }
}

/* react-native-web paints the thumb of a checked switch teal. */
div:has(> input[role='switch']) > div:nth-child(2) {
  background: #ffffff !important;
}

/* react-native-web focuses the first element of a modal, which a phone does not outline. */
[aria-modal] [tabindex='-1'] {
  outline: none;
}
