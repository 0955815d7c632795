@font-face {
  font-family: Pretendard-Regular;
  src: url('../src/assets/fonts/Pretendard-Regular.ttf');
}
@font-face {
  font-family: Pretendard-SemiBold;
  src: url('../src/assets/fonts/Pretendard-SemiBold.ttf');
}
@font-face {
  font-family: Pretendard-Bold;
  src: url('../src/assets/fonts/Pretendard-Bold.ttf');
}
@font-face {
  font-family: JetBrainsMonoNL-Regular;
  src: url('../src/assets/fonts/JetBrainsMonoNL-Regular.ttf');
}

html,
body,
#app {
  height: 100%;
}
body,
button,
input {
  /* Phones position glyphs without hinting. */
  text-rendering: geometricPrecision;
}
#app {
  display: flex;
  flex-direction: column;
  overflow: hidden;
}
#app * {
  scrollbar-width: none;
}
input:focus,
textarea:focus {
  outline: none;
}
#panel {
  display: none;
}

/* From here up the body is the phone; below, the app fills the window as it does on a tablet. */
@media (min-width: 900px) {
  html {
    display: flex;
    align-items: center;
    justify-content: center;
    overflow: hidden;
    padding-right: 344px;
    background: #8b94a3;
  }
  /* The transform makes the body the containing block of the app's fixed-position modals. */
  html body {
    width: 390px;
    height: min(844px, 100vh - 32px);
    transform: translateZ(0);
  }
  #app,
  [aria-modal] {
    border-radius: 28px;
    overflow: hidden;
  }
  #panel {
    display: block;
    position: absolute;
    top: 0;
    left: calc(100% + 24px);
    width: 320px;
    max-height: 100%;
    overflow: auto;
    padding: 4px 16px 16px;
    border-radius: 16px;
    background: #fff;
    color: #0f172a;
    font: 13px/1.5 Pretendard-Regular;
  }
  #panel h2 {
    margin: 14px 0 4px;
    font: 11px JetBrainsMonoNL-Regular;
    letter-spacing: 0.8px;
    text-transform: uppercase;
    color: #566479;
  }
  #panel label {
    display: flex;
    align-items: center;
    gap: 6px;
    margin: 3px 0;
  }
  #panel button,
  #panel select {
    margin: 3px 6px 3px 0;
    padding: 3px 10px;
    border: 1px solid #cbd4e0;
    border-radius: 6px;
    background: #f8fafc;
  }
}

#keyboard {
  position: fixed;
  inset: auto 0 0;
  z-index: 10000;
  background: repeating-linear-gradient(45deg, #aab2bf 0 12px, #b7bec9 12px 24px);
}
