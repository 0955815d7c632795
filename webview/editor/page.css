@font-face {
  font-family: 'JetBrains Mono NL';
  src: url('../../src/assets/fonts/JetBrainsMonoNL-Regular.ttf');
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  color-scheme: dark;
  -webkit-text-size-adjust: none;
  -webkit-tap-highlight-color: transparent;
}
