body {
  overflow: hidden;
}

#root {
  display: flex;
}

/* Like a phone, break text between words, and within a word only if it is wider than its line. */
#root [dir='auto'] {
  word-break: keep-all;
  overflow-wrap: anywhere;
}

#root * {
  scrollbar-width: none;
}

/* A phone keeps the layout of a covered screen. With the navigator's `display: none`, a list would
   measure its rows as empty and mount all of them. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}

/* A phone marks the focused field with the caret alone. */
#root :is(input, textarea) {
  outline: none;
}

/* A page cannot set env(safe-area-inset-*), so this overrides the padding that is read from it. */
body:has(.status-bar) > [style*='safe-area-inset'] {
  padding-top: 47px !important;
  padding-bottom: 24px !important;
}

.status-bar,
.home-bar {
  position: fixed;
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  gap: 6px;
  height: 47px;
  padding: 2px 28px 0 40px;
  font: 16px Pretendard-SemiBold;

  span {
    margin-right: auto;
  }
}

.home-bar {
  inset: auto 33% 8px;
  height: 5px;
  border-radius: 3px;
  background: var(--text);
}

.system-dialog {
  width: calc(100% - 24px);
  max-width: none;
  max-height: 80%;
  margin: auto 12px 28px;
  border: 0;
  border-radius: 24px;
  padding: 20px;
  background: var(--surface);
  color: inherit;

  &[open] {
    display: flex;
    flex-direction: column;
    gap: 10px;
  }
  &::backdrop {
    background: rgb(0 0 0 / 45%);
  }
  h1 {
    margin: 0;
    font: 17px Pretendard-SemiBold;
  }
  p {
    margin: 0 0 6px;
    overflow-y: auto;
    outline: none;
    white-space: pre-wrap;
    color: var(--secondary-text);
  }
  button {
    flex: none;
    height: 46px;
    border-radius: 12px;
    background: var(--fill);
    font: 16px Pretendard-Medium;
  }
}

.web-page {
  flex: 1;
  padding: 32px 20px;
  background: var(--fill);
  overflow-wrap: anywhere;

  h1 {
    margin: 0;
    font: 20px Pretendard-SemiBold;
  }
  p {
    color: var(--secondary-text);
  }
  button {
    display: block;
    min-height: 44px;
    color: var(--accent);
    text-decoration: underline;
  }
}
