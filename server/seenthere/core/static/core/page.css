*,
::before,
::after {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--foreground);
  font: 400 1rem / 1.45 var(--font-body);
  overflow-wrap: anywhere;
  word-break: keep-all;
  -webkit-text-size-adjust: 100%;
}

h1,
h2,
h3 {
  font-family: var(--font-display);
  font-variant-numeric: lining-nums;
  font-weight: 600;
  line-height: 1.1;
}

h1 {
  font-size: 2.375rem;
}

h1 em {
  color: var(--brand);
  font-weight: 500;
}

a {
  color: var(--brand);
}

:focus-visible {
  outline: 2px solid var(--brand);
  outline-offset: 2px;
}

.overline {
  color: var(--brand);
  font: 500 0.6875rem / 1rem var(--font-mono);
  letter-spacing: 0.1rem;
  text-transform: uppercase;
}
