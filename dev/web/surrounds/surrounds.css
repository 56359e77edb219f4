:where(#surrounds) {
  color: var(--ink);
  font:
    15px / 1.3 SourceSans3-Regular,
    sans-serif;

  /* Above the app's own dialogs. */
  & > * {
    position: absolute;
    z-index: 10000;
  }

  & * {
    box-sizing: border-box;
    margin: 0;
  }

  & :is(h2, h3) {
    font: 20px Bitter-Bold;
  }

  & strong {
    font: 16px SourceSans3-Bold;
  }

  & :where(button, select, input[type='text'], input[type='time']) {
    min-height: 30px;
    padding: 0 8px;
    border: 1px solid var(--straw);
    border-radius: 8px;
    background: var(--paper);
    color: inherit;
    font: inherit;
  }

  & button {
    font-family: SourceSans3-Bold;
    cursor: pointer;

    &:active {
      opacity: 0.7;
    }

    &:disabled {
      opacity: 0.5;
      cursor: default;
    }
  }

  & :focus-visible {
    outline: 2px solid var(--action);
    outline-offset: 1px;
  }
}

.glyph {
  display: block;
  width: 1.2em;
  height: 1.2em;
  fill: currentColor;
}

.status-bar {
  inset: auto 0 100%;
  display: flex;
  align-items: center;
  height: var(--statusHeight);
  padding: 0 14px;
  background: var(--bezel);
  color: var(--onBezel);
  font: 13px SourceSans3-Bold;

  & button {
    display: flex;
    align-items: center;
    min-height: 100%;
    border: 0;
    background: none;
  }

  & time,
  & .indicators {
    flex: 1;
  }

  & .indicators {
    display: flex;
    justify-content: flex-end;
    gap: 3px;
  }

  & .buzz {
    color: var(--action);
    animation: vanish 0.3s 1.5s forwards;
  }

  @media (min-width: 820px) {
    background: none;
    font-size: 14px;
  }
}

@keyframes vanish {
  to {
    opacity: 0;
  }
}

.banners {
  inset: 0 0 auto;
  max-height: 60%;
  overflow-y: auto;
}

.banner {
  display: grid;
  grid-template-columns: 1fr auto;
  margin: 8px 8px 12px;
  border: 1px solid var(--straw);
  border-radius: 16px;
  background: var(--paper);
  box-shadow: 0 3px 8px var(--shadow);

  & button {
    display: grid;
    align-content: center;
    padding: 12px 16px;
    border: 0;
    background: none;
    font-family: inherit;
    text-align: left;
    overflow-wrap: anywhere;
  }
}

.cover {
  inset: 0;
  display: grid;
  place-content: center;
  gap: 16px;
  padding: 24px;
  background: var(--bezel);
  color: var(--onBezel);
  text-align: center;
}

.scrim {
  inset: 0;
  display: flex;
  align-items: flex-end;
  background: var(--scrim);
}

.sheet {
  display: flex;
  flex-direction: column;
  gap: 12px;
  width: 100%;
  max-height: 80%;
  padding: 16px;
  border-radius: 16px 16px 0 0;
  background: var(--paper);

  & pre {
    padding: 12px;
    overflow-y: auto;
    border-radius: 8px;
    background: var(--ground);
    font: inherit;
    white-space: pre-wrap;
    overflow-wrap: anywhere;
  }
}

:is(.cover, .sheet) > button {
  min-height: 48px;
  border: 0;
  border-radius: 12px;
  background: var(--action);
  color: var(--onAction);
  font-size: 17px;
}
