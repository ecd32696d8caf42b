.preview {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 40px;
  padding: 20px;
  overflow: auto;

  iframe {
    border: 6px solid #1b1b1d;
    border-radius: 18px;
    box-shadow: 0 0 0 1px #55555a;
  }

  iframe[data-device='phone'] {
    border-radius: 52px;
  }

  aside {
    display: grid;
    gap: 10px;
    width: 320px;
  }

  h1,
  dt {
    font-family: Figtree-Bold;
    font-weight: normal;
  }

  label {
    display: grid;
    grid-template-columns: 100px minmax(0, 1fr);
    align-items: center;
  }

  select,
  button {
    min-height: 40px;
    padding: 0 8px;
    border: 1px solid GrayText;
    border-radius: 10px;
    background: Canvas;
    font: inherit;
  }

  dd {
    margin: 2px 0 12px;
    overflow-wrap: anywhere;
    white-space: pre-line;
  }
}
