.console-page,
.stack,
.options,
.content-card {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}

.console-page {
  gap: 20px;
  padding-bottom: 24px;
}

.options {
  gap: 8px;
}

.content-card {
  gap: 4px;
}

.content-card > :first-child {
  margin-bottom: 8px;
}

.narrow {
  width: 100%;
  max-width: 760px;
  margin-inline: auto;
}

.cluster,
.page-header {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  align-items: center;
}

.page-header {
  align-items: end;
  justify-content: space-between;
}

.panel {
  padding: 20px;
  border: 1px solid var(--outline);
  border-radius: 20px;
  background: var(--card);
}

a.panel:hover {
  border-color: var(--brand);
}

.preview {
  margin-bottom: 24px;
}

.split,
.tiles,
.field-grid {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 20px;
}

@media (width >= 960px) {
  .split {
    grid-template-columns: minmax(0, 1fr) minmax(0, 2fr);
  }
}

.tiles {
  grid-template-columns: repeat(auto-fit, minmax(150px, 1fr));
}

.tiles > .content-card {
  max-width: 380px;
}

.field-grid {
  grid-template-columns: repeat(auto-fill, minmax(210px, 1fr));
}

.rows > li {
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
  padding-block: 8px;
}

.rows > li + li,
.data-table td {
  border-top: 1px solid var(--outline);
}

.table-frame,
.card-strip {
  overflow-x: auto;
}

.data-table {
  width: 100%;
}

.data-table :is(th, td) {
  padding: 6px 12px 6px 0;
  text-align: left;
}

.data-table th {
  color: var(--subtle-foreground);
  font-size: 13px;
  font-weight: 500;
}

.coverage :is(th, td):not(:first-child) {
  text-align: center;
}

.reader {
  justify-self: center;
  width: 390px;
  max-width: 100%;
  height: 480px;
  border: 1px solid var(--outline);
  border-radius: 20px;
}

.card-strip {
  display: grid;
  grid-auto-columns: 200px;
  grid-auto-flow: column;
  gap: 16px;
}

.card-strip img {
  width: 100%;
  margin-bottom: 8px;
  aspect-ratio: 4 / 5;
  border-radius: 14px;
  object-fit: cover;
}
