/* Text */

.display,
.heading {
  display: block;
  color: var(--foreground);
  font: 600 38px/42px var(--font-display);
  font-variant-numeric: lining-nums;
  overflow-wrap: anywhere;
}

.display em {
  color: var(--brand);
  font-weight: 500;
}

.heading {
  font-size: 26px;
  line-height: 30px;
}

.overline-text {
  color: var(--brand);
  font: 500 11px/18px var(--font-mono);
  letter-spacing: 1.6px;
  text-transform: uppercase;
}

.timestamp {
  min-width: 44px;
  font: 500 12px/16px var(--font-mono);
  white-space: nowrap;
}

.muted {
  color: var(--subtle-foreground);
  font-size: 14px;
  font-weight: 400;
}

#content strong {
  color: var(--foreground);
  font-weight: 500;
}

.link {
  color: var(--brand);
  font-weight: 500;
  cursor: pointer;
}

.link:hover,
p > .link,
.errorlist a {
  text-decoration: underline;
}

.notice {
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--brand-subtle);
  color: var(--foreground);
}

.badge {
  display: inline-block;
  padding: 2px 10px;
  border-radius: 999px;
  background: var(--subtle);
  color: var(--subtle-foreground);
  font-size: 13px;
  font-weight: 500;
  white-space: nowrap;
}

.badge-positive {
  background: color-mix(in srgb, var(--positive) 14%, var(--card));
  color: var(--positive);
}

.badge-warning {
  background: var(--brand-subtle);
  color: var(--brand);
}

/* Pictures */

.picture {
  position: relative;
  display: grid;
  flex: none;
  place-items: center;
  overflow: hidden;
  aspect-ratio: 16 / 9;
  border-radius: 14px;
  background: var(--brand-subtle);
  color: var(--brand);
  --icon: 'image';
}

.picture img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.pin {
  display: grid;
  flex: none;
  place-items: center;
  width: 32px;
  height: 32px;
  border-radius: 50%;
  color: white;
}

/* Only a broken image renders a pseudo-element. It covers the browser's own icon. */
.picture img::before {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: var(--brand-subtle);
}

.picture::before,
.picture img::before,
.pin::before {
  content: var(--icon) / '';
  font: 18px/1 'Material Symbols Outlined';
}

.pin-food {
  background: #b5432a;
  --icon: 'restaurant';
}
.pin-cafe {
  background: #8a5a2b;
  --icon: 'local_cafe';
}
.pin-sight {
  background: #3f648c;
  --icon: 'photo_camera';
}
.pin-nature {
  background: #4f7343;
  --icon: 'eco';
}
.pin-shop {
  background: #8c4a78;
  --icon: 'shopping_bag';
}
.pin-stay {
  background: #2f7070;
  --icon: 'bed';
}
.pin-other {
  background: #6b5e52;
  --icon: 'location_on';
}

.summary {
  display: flex;
  flex: 1;
  gap: 12px;
  align-items: center;
  min-width: 0;
  text-align: left;
  white-space: normal;
}

.summary .picture {
  width: 88px;
  border-radius: 8px;
}

.summary-text > *,
.content-card > :is(strong, .heading) {
  display: -webkit-box;
  overflow: hidden;
  max-width: 52ch;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
