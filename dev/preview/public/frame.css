body {
  background: light-dark(#e9eeec, #0c0e0f);
}

main {
  display: grid;
  grid-template: 'phone header' auto 'phone panel' minmax(0, 1fr) / auto 380px;
  justify-content: center;
  column-gap: clamp(12px, 4vw, 48px);
  height: 100%;
  padding-block: max(12px, (100vh - 864px) / 2);
}

iframe {
  grid-area: phone;
  width: 410px;
  height: 100%;
  border: 10px solid light-dark(#1b1e21, #33393e);
  border-radius: 52px;
  box-shadow: 0 24px 60px rgb(0 0 0 / 20%);
}

header {
  grid-area: header;
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 14px 4px;

  svg {
    flex: none;
  }

  h1 {
    margin: 0;
    font: 17px/1.3 Pretendard-Bold;
  }
  button {
    display: none;
  }
}

p {
  margin: 0;
  color: var(--secondary-text);
  font-size: 12px;
}

button {
  min-height: 36px;
  padding: 0 14px;
  border: 1px solid var(--line);
  border-radius: 8px;
  font-family: Pretendard-SemiBold;
}
button:active {
  background: var(--fill);
}

.panel {
  grid-area: panel;
  align-self: start;
  max-height: 100%;
  display: flex;
  flex-direction: column;
  gap: 11px;
  overflow-y: auto;
  padding: 18px;
  border-radius: 16px;
  background: var(--surface);
  font-size: 13px;

  fieldset {
    min-width: 0;
    margin: 0;
    border: 0;
    padding: 0;
  }
  legend {
    padding: 0 0 4px;
    font-family: Pretendard-SemiBold;
  }
  footer {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 8px;
    padding-top: 6px;
  }
}

.position {
  display: grid;
  grid-template-columns: 5fr 4fr;
  gap: 8px;
  margin-bottom: 4px;

  > * {
    width: 100%;
    min-width: 0;
    height: 34px;
    border: 1px solid var(--line);
    border-radius: 8px;
    padding: 0 8px;
    background: var(--surface);
    color: inherit;
    font: inherit;
  }
  [aria-invalid='true'] {
    border-color: light-dark(#bf2525, #ff9292);
  }
}

.segments {
  display: flex;
  padding: 2px;
  border-radius: 8px;
  background: var(--fill);

  label {
    position: relative;
    flex: auto;
    padding: 5px 2px;
    border-radius: 6px;
    color: var(--secondary-text);
    font-family: Pretendard-Medium;
    text-align: center;
  }
  label:has(:checked) {
    background: var(--surface);
    color: var(--accent);
    box-shadow: 0 1px 2px rgb(0 0 0 / 16%);
  }
  label:has(:focus-visible) {
    outline: 2px solid var(--accent);
  }
  input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    margin: 0;
    opacity: 0;
    cursor: pointer;
  }
}

@media (max-width: 840px) {
  main {
    grid-template: 'header' auto 'phone' minmax(0, 1fr) / 100%;
    padding: 0;
  }
  iframe {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0;
    box-shadow: none;
  }
  header {
    padding: 4px 12px;
    h1 {
      font-size: 14px;
    }
    button {
      display: block;
      min-height: 44px;
      margin-left: auto;
      background: var(--surface);
    }
  }
  .panel {
    grid-area: phone;
    align-self: stretch;
    z-index: 1;
    border-radius: 0;
  }
  .panel[data-open='false'] {
    display: none;
  }
  .segments label {
    padding-block: 11px;
  }
}
