.panel {
  inset: 0;
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(310px, 100%), 1fr));
  align-content: start;
  gap: 12px;
  padding: 12px;
  overflow-y: auto;
  background: var(--ground);

  & > header {
    display: flex;
    grid-column: 1 / -1;
    align-items: center;
    gap: 8px;
    padding: 8px 12px;
    border: 2px solid var(--straw);
    border-radius: 8px;
    background: var(--gum);

    & h2 {
      flex: 1;
    }
  }

  & .column {
    display: flex;
    flex-direction: column;
    gap: 12px;
  }

  @media (min-width: 820px) {
    inset: -40px auto -28px calc(100% + 40px);
    width: var(--panelWidth);
    padding: 0;
    background: none;
  }
}

.group {
  display: flex;
  flex-direction: column;
  gap: 4px;
  padding: 10px 12px;
  border: 1px solid var(--straw);
  border-radius: 12px;
  background: var(--paper);

  & h3 {
    display: flex;
    align-items: center;
    gap: 6px;
    margin-bottom: 2px;
    color: var(--gumDeep);
    font-size: 16px;
  }
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 28px;

  & :is(select, input[type='time']) {
    width: 156px;
  }
}

.slider {
  display: grid;
  grid-template-columns: 88px 1fr 40px;
  accent-color: var(--gumDeep);

  & input {
    min-width: 0;
  }

  & span {
    text-align: right;
    white-space: nowrap;
  }
}

.buttons {
  display: flex;
  gap: 4px;

  & button {
    flex: auto;
    padding: 0 5px;
    font-size: 14px;
    white-space: nowrap;
  }

  & input {
    flex: 20;
    min-width: 0;

    &::placeholder {
      color: var(--inkMuted);
    }
  }
}

.row input[role='switch'] {
  width: 40px;
  height: 24px;
  border: 1px solid var(--straw);
  border-radius: 12px;
  appearance: none;
  background: radial-gradient(circle, currentColor 7.5px, transparent 8.5px) 0 /
    22px 22px no-repeat var(--ground);
  color: var(--straw);
  cursor: pointer;

  &:checked {
    border-color: var(--gumDeep);
    background-color: var(--gumDeep);
    background-position: 100%;
    color: var(--paper);
  }
}

.sketch {
  width: 100%;
  height: 170px;
  border-radius: 8px;
  background: var(--ground);
  cursor: crosshair;

  & .places {
    stroke: var(--gumDeep);
    stroke-linecap: round;
    opacity: 0.6;
  }

  & .visitor {
    fill: var(--action);
    stroke: var(--onAction);
    stroke-linejoin: round;
  }
}
