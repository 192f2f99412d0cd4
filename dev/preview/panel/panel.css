.simulator-page {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  flex: 1;
  box-sizing: border-box;
  padding: 24px;
  overflow: auto;
  background: #e5e7eb;
  color: #111827;
  font:
    14px/1.4 system-ui,
    sans-serif;
}

.phone {
  display: grid;
  border: 8px solid #111827;
  border-radius: 28px;
  overflow: hidden;
  background: #020617;
}

.phone > * {
  grid-area: 1 / 1;
  border: 0;
}

.lock-screen {
  display: grid;
  place-content: center;
  z-index: 1;
  background: #000;
  color: #9ca3af;
}

.panel {
  display: grid;
  gap: 12px;
  width: 400px;
}

.panel :is(h1, p) {
  margin: 0;
}

.panel fieldset {
  display: grid;
  gap: 6px;
  border: 1px solid #9ca3af;
}

.panel .buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.panel [aria-pressed='true'] {
  font-weight: 700;
}

.panel .slider {
  display: grid;
  grid-template-columns: 90px 1fr 50px;
  gap: 8px;
}

.panel details label {
  display: block;
}
