.pill,
.chips label {
  display: inline-flex;
  gap: 8px;
  align-items: center;
  justify-content: center;
  min-height: 42px;
  padding-inline: 20px;
  border: 1px solid var(--outline);
  border-radius: 999px;
  background: var(--card);
  color: var(--foreground);
  font-weight: 500;
  cursor: pointer;
}

.pill-primary,
.pill-destructive {
  border-color: transparent;
  background: var(--foreground);
  color: var(--background);
}

.pill-destructive {
  background: var(--destructive);
}

.pill:hover {
  opacity: 0.85;
}

.console-page[aria-busy='true'] {
  opacity: 0.6;
  cursor: progress;
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.chips label {
  min-height: 36px;
  padding-inline: 12px;
  font-size: 14px;
}

.option,
.option label {
  display: flex;
  gap: 12px;
  align-items: center;
}

.option {
  padding-right: 14px;
  border: 1px solid var(--outline);
  border-radius: 14px;
}

.option label {
  flex: 1;
  min-width: 0;
  padding: 8px 0 8px 14px;
  cursor: pointer;
}

.chips label:has(:checked),
.option:has(:checked) {
  border-color: var(--brand);
  background: var(--brand-subtle);
}

.field {
  display: flex;
  flex-direction: column;
  gap: 4px;
  min-width: 0;
}

.field > label,
.field legend {
  color: var(--foreground);
  font-weight: 500;
}

.field legend {
  margin-bottom: 4px;
}

.field > :is(input, select, textarea) {
  width: 100%;
  min-height: 42px;
  padding: 9px 12px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--background);
  color: var(--foreground);
}

.field > [aria-invalid='true'] {
  border-color: var(--destructive);
}

.console-page :focus-visible {
  outline: 2px solid var(--brand);
  outline-offset: 1px;
}

.console-page .errorlist {
  color: var(--destructive);
  font-size: 14px;
}
