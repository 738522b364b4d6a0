/* The app's typefaces and colour tokens, for the server's own pages. */

@font-face {
  font-family: 'Cormorant Garamond';
  font-weight: 300 700;
  font-display: swap;
  src: url('../fonts/CormorantGaramond[wght].ttf');
}

@font-face {
  font-family: 'Cormorant Garamond';
  font-style: italic;
  font-weight: 300 700;
  font-display: swap;
  src: url('../fonts/CormorantGaramond-Italic[wght].ttf');
}

@font-face {
  font-family: 'Jost';
  font-weight: 100 900;
  font-display: swap;
  src: url('../fonts/Jost[wght].ttf');
}

@font-face {
  font-family: 'JetBrains Mono';
  font-weight: 100 800;
  font-display: swap;
  src: url('../fonts/JetBrainsMono[wght].ttf');
}

:root {
  --font-display: 'Cormorant Garamond', Georgia, serif;
  --font-body: 'Jost', system-ui, sans-serif;
  --font-mono: 'JetBrains Mono', ui-monospace, monospace;

  --background: #fbf7ef;
  --card: #ffffff;
  --subtle: #f2ebdd;
  --outline: #e6dccb;
  --foreground: #231910;
  --primary: #231910;
  --primary-foreground: #f7f0e2;
  --subtle-foreground: #6b5e52;
  --brand: #a94b29;
  --brand-subtle: #f6e3d7;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #17110c;
    --card: #231a13;
    --subtle: #30251b;
    --outline: #3d3024;
    --foreground: #f7f0e2;
    --primary: #f7f0e2;
    --primary-foreground: #231910;
    --subtle-foreground: #bbad98;
    --brand: #e59a76;
    --brand-subtle: #3e2519;
  }
}
