/* Applies the app's typefaces and tokens to Unfold. The tokens follow Unfold's theme switch,
   which sets a class, instead of the system setting that core/theme.css follows. */

html:root {
  --font-sans: var(--font-body);
  --text-sm: 15px;
  --text-xs: 13px;
  --font-weight-semibold: 500;
  --tracking-tight: 0;
  --color-green-500: #4f6b3a;
  --color-red-600: #9f1d35;

  --background: var(--color-base-50);
  --card: white;
  --subtle: var(--color-base-100);
  --outline: var(--color-base-200);
  --foreground: var(--color-base-900);
  --subtle-foreground: var(--color-base-500);
  --brand: var(--color-primary-600);
  --brand-subtle: var(--color-primary-100);
  --positive: var(--color-green-500);
  --destructive: var(--color-red-600);

  accent-color: var(--brand);
}

html.dark:root {
  --background: var(--color-base-950);
  --card: var(--color-base-900);
  --subtle: var(--color-base-800);
  --outline: var(--color-base-700);
  --foreground: var(--color-base-100);
  --subtle-foreground: var(--color-base-400);
  --brand: var(--color-primary-500);
  --brand-subtle: var(--color-primary-950);
  --positive: #a9c28e;
  --destructive: #f29aa3;
  --color-red-400: var(--destructive);

  color-scheme: dark;
}

#main,
.login #page {
  background: var(--background);
}

.login #page > .bg-cover {
  background-position: center;
}

.login h1 span:last-child,
#site-name {
  font: 600 24px/1.1 var(--font-display);
}

.login h1 span:last-child {
  font-size: 44px;
}

img[alt='Home'] {
  border-radius: var(--border-radius);
}

#result_list,
#content fieldset .form-rows,
#content .formset {
  background: var(--card);
}

/* Unfold's dark defaults for these two have too little contrast in this palette. */
#changelist .bg-primary-600:has(select[name='action']) {
  background: var(--color-primary-700);
}

#content input[type='checkbox']:not(:checked) {
  border-color: var(--subtle-foreground);
}
