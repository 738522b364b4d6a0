.review-details {
  align-self: start;
}

.chapter {
  padding: 12px 16px 14px;
  border-radius: 16px;
}

.chapter:has(.errorlist) {
  border-color: var(--destructive);
}

.chapter-fields {
  display: grid;
  grid-template-columns: 24px 84px minmax(0, 1fr) minmax(0, 1fr) auto;
  gap: 8px;
  align-items: start;
}

.chapter .field > label {
  color: var(--subtle-foreground);
  font-size: 13px;
  line-height: 18px;
}

/* Level with the inputs, below their labels. */
.chapter-toggle,
.chapter-fields > .pill {
  margin-top: 22px;
}

.chapter-toggle {
  display: flex;
  align-items: center;
  height: 42px;
  cursor: pointer;
}

.chapter-toggle input {
  width: 18px;
  height: 18px;
}

.chapter-places {
  margin: 10px 0 0 32px;
}

.manual-choice {
  display: flex;
  gap: 12px;
  padding-left: 15px;
  cursor: pointer;
}

.new-place {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}

.chapter:not(:has(.chapter-toggle :checked)) {
  border-style: dashed;
  background: none;
}

.chapter:not(:has(.chapter-toggle :checked)) .chapter-places,
.chapter:not(:has([value='manual']:checked, [value^='map:']:checked)) .new-place,
.chapter:not(:has([value='manual']:checked)) .new-place-coordinates,
.chapter [role='status']:empty {
  display: none;
}

.review-footer {
  position: sticky;
  bottom: 12px;
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  justify-content: space-between;
  margin-top: 20px;
  padding-block: 12px;
  box-shadow: 0 4px 24px rgb(0 0 0 / 12%);
}
