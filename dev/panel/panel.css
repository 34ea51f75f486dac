.dev-shell {
  display: grid;
  flex: 1;
  grid-template: minmax(0, 1fr) / minmax(0, 1fr);
  min-width: 0;
  background: #11141b;
}
.dev-phone {
  position: relative;
  display: flex;
  flex-direction: column;
  overflow: hidden;
}
.dev-fake-label {
  background: #ffb300;
  color: #000;
  font:
    700 11px/20px system-ui,
    sans-serif;
  text-align: center;
}
.dev-panel {
  display: none;
  color: #e6e9f0;
  color-scheme: dark;
  font:
    14px system-ui,
    sans-serif;
}
.dev-panel fieldset {
  display: grid;
  gap: 10px;
  min-width: 0;
  margin: 0 0 12px;
  padding: 12px;
  border: 1px solid #3a4152;
  border-radius: 12px;
}
.dev-panel legend {
  padding: 0 6px;
  font-weight: 700;
}
.dev-panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.dev-panel :is(select, input[type='file']) {
  width: 160px;
}
.dev-panel :is(select, button) {
  padding: 5px;
  font: inherit;
}
.dev-panel p {
  margin: 0;
  color: #b4bbd0;
}

/* The column is centred because dialogs are centred in the window. */
@media (min-width: 1000px) {
  .dev-shell {
    grid-template-columns: 1fr 390px 1fr;
    align-items: center;
    gap: 16px;
  }
  .dev-phone {
    grid-column: 2;
    height: 100%;
    max-height: 864px;
    border-radius: 24px;
    outline: 1px solid #3a4152;
  }
  .dev-panel {
    display: block;
    max-width: 320px;
    max-height: 100%;
    overflow: auto;
  }
}

#announcements {
  position: fixed;
  top: 0;
  clip-path: inset(50%);
}
#announcements::before {
  content: attr(data-message);
}

/* Keeps a hidden tab painted, as a phone's views are. */
[data-testid='tab-scene'] {
  will-change: opacity;
}

/* Removes hidden tabs from the keyboard order. */
.dev-phone:has(:focus-visible) [data-testid='tab-scene'][aria-hidden='true'] {
  visibility: hidden;
}
