.framed-preview {
  --accent: light-dark(#6d28d9, #b9a0ff);
  --surface: light-dark(#ffffff, #1e1b28);
  --tint: light-dark(#ede6fd, #2e2745);
  --secondary-text: light-dark(#5d5776, #aba5c1);

  color-scheme: light dark;
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 40px;
  padding: 12px 24px;
  background: light-dark(#e6e1f0, #0b0a0f);
  color: light-dark(#17122b, #f1eefa);
  font:
    14px/20px 'Segoe UI',
    sans-serif;
}

.phone-frame {
  position: relative;
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 44px);
  overflow: hidden;
  border: 10px solid light-dark(#17122b, #3b3550);
  border-radius: 56px;
  box-shadow: 0 24px 60px rgb(60 20 130 / 25%);

  iframe {
    width: 100%;
    height: 100%;
    border: 0;
  }

  /* The camera cut-out and the home indicator. */
  &::before,
  &::after {
    content: '';
    position: absolute;
    left: 50%;
    translate: -50%;
    border-radius: 16px;
    pointer-events: none;
  }

  &::before {
    top: 10px;
    width: 112px;
    height: 30px;
    background: #000000;
  }

  &::after {
    bottom: 8px;
    width: 134px;
    height: 5px;
    background: #8b869c;
  }
}

.panel {
  display: grid;
  flex: 0 1 780px;
  grid-template-columns: repeat(auto-fit, minmax(340px, 1fr));
  align-content: start;
  gap: 16px;
  height: min(864px, 100%);
  overflow-y: auto;

  h1,
  h2,
  p,
  dl,
  dd {
    margin: 0;
  }

  header {
    grid-column: 1 / -1;
  }

  h1 {
    font-size: 22px;
    line-height: 30px;
  }

  h2 {
    color: var(--accent);
    font-size: 12px;
    letter-spacing: 0.8px;
    text-transform: uppercase;
  }

  p,
  dt {
    color: var(--secondary-text);
  }

  .error {
    color: light-dark(#b42318, #fda29b);
  }

  .column,
  section,
  dl {
    display: flex;
    flex-direction: column;
    gap: 8px;
  }

  .column {
    gap: 16px;
  }

  section {
    padding: 16px;
    border-radius: 20px;
    background: var(--surface);
  }

  label,
  dl div {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 16px;
    min-height: 24px;
    white-space: nowrap;
  }

  dd {
    overflow: hidden;
    font-weight: 600;
    text-overflow: ellipsis;
  }

  .buttons {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 8px;
  }

  button,
  select,
  [type='tel'] {
    box-sizing: border-box;
    padding: 8px;
    border: 0;
    border-radius: 10px;
    background: var(--tint);
    color: inherit;
    font: inherit;
  }

  select,
  [type='tel'] {
    width: 150px;
    padding-block: 6px;
  }

  [type='checkbox'] {
    width: 18px;
    height: 18px;
    accent-color: var(--accent);
  }

  button {
    color: var(--accent);
    font-size: 13px;
    font-weight: 600;
    cursor: pointer;

    &:hover:enabled,
    &[aria-pressed='true'] {
      background: var(--accent);
      color: var(--surface);
    }

    &:disabled {
      opacity: 0.5;
      cursor: default;
    }
  }

  small {
    display: block;
    font-size: 12px;
    font-weight: 400;
  }

  .notification {
    padding-inline: 12px;
    text-align: left;
  }
}

/* A window that shrinks to phone width after loading shows only the app. */
@media (width < 860px) {
  .framed-preview {
    padding: 0;
  }

  .phone-frame {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0;
  }

  .panel {
    display: none;
  }
}
