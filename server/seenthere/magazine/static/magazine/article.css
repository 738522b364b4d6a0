.article {
  max-width: 42rem;
  margin: 0 auto;
  padding: 0.5rem 1.25rem 4rem;
}

.not-found {
  padding-top: 25vh;
  text-align: center;
}

img {
  display: block;
  max-width: 100%;
  border-radius: 1.25rem;
  background: var(--subtle);
}

.cover {
  width: 100%;
  aspect-ratio: 3 / 2;
  margin-bottom: 1.5rem;
  object-fit: cover;
}

.overline {
  margin: 0;
}

h1 {
  margin: 0.375rem 0 0;
  text-wrap: balance;
}

.summary {
  margin: 0.75rem 0 0;
  color: var(--subtle-foreground);
  font-size: 1.125rem;
}

.dateline {
  padding: 1rem 0 1.25rem;
  border-bottom: 1px solid var(--outline);
  color: var(--subtle-foreground);
}

footer {
  padding-top: 1.25rem;
  border-top: 1px solid var(--outline);
  text-align: center;
}

article {
  margin: 1.5rem 0 2.5rem;
  font-size: 1.0625rem;
  line-height: 1.6;
}

article :is(p, ul, ol, table, pre) {
  margin: 0 0 1rem;
}

article :is(h1, h2) {
  margin: 2.25rem 0 0.625rem;
  font-size: 1.625rem;
}

article h3 {
  margin: 1.75rem 0 0.5rem;
  font-size: 1.3125rem;
}

article a {
  text-underline-offset: 0.2em;
}

article strong {
  font-weight: 600;
}

article :is(ul, ol) {
  padding-left: 1.625rem;
}

article li + li {
  margin-top: 0.5rem;
}

article li::marker {
  color: var(--brand);
  font: 500 0.875rem var(--font-mono);
}

article blockquote {
  margin: 1.75rem 0;
  padding-left: 1.125rem;
  border-left: 2px solid var(--brand);
  color: var(--brand);
  font: italic 500 1.625rem / 1.2 var(--font-display);
  font-variant-numeric: lining-nums;
}

article hr {
  margin: 2rem 0;
  border: 0;
  border-top: 1px solid var(--outline);
}

article :is(table, pre) {
  display: block;
  overflow-x: auto;
  overflow-wrap: normal;
}

article table {
  border-collapse: collapse;
  font-size: 0.9375rem;
  line-height: 1.4;
}

article :is(th, td) {
  padding: 0.625rem 1rem 0.625rem 0;
  border-bottom: 1px solid var(--outline);
  text-align: left;
  vertical-align: top;
}

article th {
  color: var(--subtle-foreground);
  font-weight: 500;
}

article code {
  font: 500 0.875em var(--font-mono);
}

article pre {
  padding: 1rem;
  border-radius: 1rem;
  background: var(--subtle);
}
