@import './surrounds/surrounds.css';
@import './panel/panel.css';

html {
  --bezel: #15130f;
  --onBezel: #f3ecdd;
  --statusHeight: 26px;
  height: 100%;
  overflow: hidden;
  color-scheme: light dark;
  background: var(--ground);
}

/* The body is the phone's screen, so the app's dialogs stay inside it. */
body {
  position: fixed;
  inset: var(--statusHeight) 0 0;
  margin: 0;
  contain: layout;
}

#app {
  display: flex;
  flex-direction: column;
  height: 100%;
  overflow: clip;
  isolation: isolate;
  background: var(--ground);
}

/* A list that has no size mounts every row and loses its place, so covered
   screens keep theirs. */
#app [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A browser's Tab key would otherwise focus the controls of a hidden layer. */
#app [aria-hidden='true'] :is(button, [role='checkbox']) {
  visibility: hidden;
}

@media (min-width: 820px) {
  html {
    --statusHeight: 34px;
    --screenWidth: 390px;
    --screenHeight: min(780px, 100vh - 92px);
    --panelWidth: min(680px, 100vw - 490px);
    background: linear-gradient(var(--groundTop), var(--ground) 40%);
  }

  body {
    top: calc((100vh - var(--screenHeight)) / 2 + 6px);
    left: calc((100vw - var(--screenWidth) - var(--panelWidth)) / 2 - 15px);
    width: var(--screenWidth);
    height: var(--screenHeight);
  }

  /* The bezel, with its home bar. */
  body::before {
    content: '';
    position: absolute;
    inset: -40px -10px -28px;
    z-index: -1;
    border-radius: 34px;
    background:
      linear-gradient(var(--onBezel), var(--onBezel)) 50% calc(100% - 12px) /
        110px 3px no-repeat,
      var(--bezel);
    box-shadow:
      0 0 0 1px var(--straw),
      0 10px 28px var(--shadow);
  }
}
