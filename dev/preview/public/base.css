/* The family names are those of src/theme/theme.ts. */
@font-face {
  font-family: Pretendard-Regular;
  src: url('/fonts/Pretendard-Regular.otf');
}
@font-face {
  font-family: Pretendard-Medium;
  src: url('/fonts/Pretendard-Medium.otf');
}
@font-face {
  font-family: Pretendard-SemiBold;
  src: url('/fonts/Pretendard-SemiBold.otf');
}
@font-face {
  font-family: Pretendard-Bold;
  src: url('/fonts/Pretendard-Bold.otf');
}

:root {
  color-scheme: light dark;
  --surface: light-dark(#ffffff, #1d2124);
  --fill: light-dark(#f0f2f3, #2a2f34);
  --line: light-dark(#dde1e4, #394046);
  --text: light-dark(#191c1f, #f1f3f4);
  --secondary-text: light-dark(#565e66, #aab2b9);
  --accent: light-dark(#08795f, #52d1ae);
}

* {
  box-sizing: border-box;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  color: var(--text);
  font:
    14px/1.45 Pretendard-Regular,
    sans-serif;
  font-synthesis: none;
  -webkit-font-smoothing: antialiased;
}

button {
  border: 0;
  padding: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
