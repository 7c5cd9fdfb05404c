@font-face {
  font-family: Inter-Light;
  src: url('../../src/assets/fonts/Inter-Light.ttf');
}

@font-face {
  font-family: Inter-Regular;
  src: url('../../src/assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-Medium;
  src: url('../../src/assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('../../src/assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html {
  color-scheme: light dark;
  /* Each weight is its own family. */
  font-synthesis: none;
  -webkit-font-smoothing: antialiased;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* A phone draws neither scroll bars nor an outline around a focused field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

.phone-frame {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 32px;
  background: light-dark(#e2e8f0, #030712);
  color: light-dark(#1f2937, #f9fafb);
  font: 14px/1.5 Inter-Regular;
}

.phone-bezel {
  padding: 0 10px 20px;
  border-radius: 36px;
  background: light-dark(#030712, #374151);
  box-shadow: 0 24px 48px rgb(0 0 0 / 25%);
}

/* The speaker. */
.phone-bezel::before {
  content: '';
  display: block;
  width: 56px;
  height: 4px;
  margin: 12px auto;
  border-radius: 2px;
  background: #6b7280;
}

.phone-bezel iframe {
  display: block;
  width: 390px;
  height: min(844px, 100vh - 72px);
  border: 0;
  border-radius: 16px;
}

.phone-frame aside {
  display: grid;
  gap: 16px;
  width: 180px;
}

.phone-frame h1 {
  margin: 0;
  font: 16px Inter-SemiBold;
}

.phone-frame select {
  width: 100%;
  margin-top: 4px;
  padding: 8px;
  border: 1px solid light-dark(#cbd5e1, #374151);
  border-radius: 8px;
  background: light-dark(#ffffff, #1f2937);
  font: inherit;
}

/* On a phone, `box-only` blocks all descendants. In a browser, one with `box-none` overrides it. */
#root [data-testid='active-touch-guard'] * {
  pointer-events: none !important;
}
