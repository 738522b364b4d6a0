.invite {
  display: flex;
  flex-direction: column;
  min-height: 100svh;
  color: var(--subtle-foreground);
  text-align: center;
}

.invite p {
  margin: 0;
  text-wrap: balance;
}

.invite h1 {
  margin: 6px 0 10px;
  color: var(--foreground);
  text-wrap: balance;
}

.invite h1.long {
  font-size: 1.625rem;
  line-height: 1.25;
}

.cover {
  position: relative;
  flex: 1 0 180px;
  max-height: 480px;
  background: url('invite-cover.jpg') center / cover;
  mask-image: linear-gradient(black 70%, transparent);
}

.cover img {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.details {
  padding: 12px 20px 28px;
}

.details .avatar {
  width: 48px;
  margin: 0 auto 14px;
  border-radius: 50%;
  background: var(--brand);
  color: var(--background);
  font: 500 20px / 48px var(--font-body);
}

.details .notice {
  margin-top: 16px;
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--subtle);
  font-size: 0.875rem;
}

.button {
  display: block;
  margin-top: 24px;
  padding: 14px 20px;
  border-radius: 999px;
  background: var(--primary);
  color: var(--primary-foreground);
  font-weight: 500;
  text-decoration: none;
}

.code-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  margin: 10px 0 12px;
  padding: 4px 4px 4px 22px;
  border: 1px solid var(--outline);
  border-radius: 28px;
  background: var(--card);
}

.code-row code {
  color: var(--foreground);
  font: 500 1rem var(--font-mono);
  letter-spacing: 0.15rem;
  user-select: all;
}

.code-row button {
  min-width: 7rem;
  min-height: 44px;
  border: 0;
  border-radius: 999px;
  background: var(--brand-subtle);
  color: var(--brand);
  cursor: pointer;
  font: 500 0.9375rem var(--font-body);
}

.button:active,
.code-row button:active {
  opacity: 0.8;
}

.hint,
.invite footer {
  font-size: 0.8125rem;
}

.invite footer {
  margin: auto 20px 0;
  padding: 16px 0 24px;
  border-top: 1px solid var(--outline);
}

.wordmark {
  color: var(--foreground);
  font: 600 1.5rem var(--font-display);
}

.wordmark em {
  color: var(--brand);
  font-weight: 500;
}

@media (min-width: 600px) {
  body {
    display: grid;
    min-height: 100svh;
    padding: 32px;
    background: var(--subtle);
    place-items: center;
  }

  .invite {
    overflow: hidden;
    width: 440px;
    min-height: 720px;
    border: 1px solid var(--outline);
    border-radius: 28px;
    background: var(--background);
  }
}
