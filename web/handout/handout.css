@page {
  size: letter;
  margin: 0.6in;
}

@media screen {
  .handout {
    display: none;
  }
}

@media print {
  :is(html, body):has(.handout) {
    height: auto;
    overflow: visible;
    background: white;
    color-scheme: light;
  }

  body:has(.handout) > :not(:has(.handout)) {
    display: none !important;
  }
}

.handout {
  color: black;
  font:
    11pt/1.3 Figtree-Regular,
    sans-serif;
  overflow-wrap: anywhere;

  * {
    margin: 0;
  }

  h1,
  h2,
  dt,
  strong,
  footer::first-line {
    font-family: Figtree-Bold, sans-serif;
    font-weight: normal;
  }

  h1 {
    font-size: 24pt;
  }

  h2 {
    font-size: 14pt;
  }

  header {
    padding-bottom: 10pt;
    border-bottom: 2pt solid;
  }

  section {
    display: grid;
    grid-template-columns: 1fr 1.3in;
    gap: 16pt;
    padding: 10pt 0;
    border-bottom: 0.5pt solid;
    break-inside: avoid;
  }

  strong {
    margin-left: 4pt;
    padding: 0 4pt;
    border: 1pt solid;
    border-radius: 3pt;
  }

  dl {
    display: grid;
    grid-template-columns: 1.3in 1fr;
    gap: 2pt 8pt;
    margin-top: 6pt;
  }

  dd {
    white-space: pre-line;
  }

  figure {
    font-size: 8pt;
    text-align: center;
  }

  figcaption {
    margin-top: 4pt;
  }

  footer {
    padding-top: 12pt;
    font-size: 9pt;
    white-space: pre-line;
    break-before: avoid;
  }

  footer::first-line {
    font-size: 13pt;
  }
}
