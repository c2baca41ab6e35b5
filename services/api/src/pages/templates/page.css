* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}
body {
  background: var(--color-page);
  color: var(--color-text-body);
  font: var(--font-body);
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: 100%;
}
h1,
h2,
strong,
label {
  color: var(--color-text-strong);
}
h1 {
  font: var(--font-title);
  letter-spacing: -0.02em;
}
h2 {
  font: var(--font-heading);
}
a {
  color: var(--color-action);
}
:focus-visible {
  outline: 2px solid var(--color-action);
  outline-offset: 2px;
}

.column {
  max-width: var(--size-column);
  margin-inline: auto;
  padding-inline: var(--space-gutter);
}
.stack {
  display: grid;
  gap: var(--space-md);
}
.section {
  margin-top: var(--space-lg);
}
.centered {
  text-align: center;
}
.stripe {
  height: var(--size-stripe);
  background: repeating-linear-gradient(
    135deg,
    var(--color-airmail) 0 10px,
    var(--color-card) 0 17px,
    var(--color-action) 0 27px,
    var(--color-card) 0 34px
  );
}
.wordmark {
  padding-block: 14px var(--space-md);
  color: var(--color-text-strong);
  font: var(--font-wordmark);
  letter-spacing: -0.035em;
}
.wordmark span {
  color: var(--color-action);
}
footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  padding-bottom: var(--space-lg);
}
footer a {
  display: grid;
  place-items: center;
  min-height: var(--size-touch-target);
  padding-inline: var(--space-md);
  color: var(--color-text-muted);
  font: var(--font-caption);
}

.caption {
  color: var(--color-text-muted);
  font: var(--font-caption);
}
.overline {
  color: var(--color-action);
  font: var(--font-overline);
  letter-spacing: 0.05em;
  text-transform: uppercase;
}
.lead {
  font: var(--font-lead);
}
.user-text {
  white-space: pre-wrap;
}
.icon {
  flex: none;
  width: 1.2em;
  height: 1.2em;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.person {
  display: flex;
  align-items: center;
  gap: 10px;
}
.avatar,
.badge {
  display: grid;
  flex: none;
  place-items: center;
  border-radius: 50%;
}
.avatar {
  width: var(--size-avatar);
  height: var(--size-avatar);
  font-size: 16px;
  font-weight: 700;
  object-fit: cover;
}
.badge {
  width: 72px;
  height: 72px;
  margin-bottom: var(--space-sm);
  font-size: 28px;
}
.message {
  display: grid;
  justify-items: center;
  gap: var(--space-sm);
  padding: var(--space-xxl) var(--space-lg) var(--space-lg);
  text-align: center;
}

.note {
  padding: 13px 14px;
  border-radius: var(--radius-card);
  background: var(--color-note);
  color: var(--color-text-strong);
}
.card {
  padding: 14px;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-card);
  background: var(--color-card);
}
.envelope,
.ticket {
  overflow: hidden;
}
.envelope .stripe {
  margin: -14px -14px 0;
}
.poster {
  margin: -14px -14px var(--space-md);
}
.poster svg {
  display: block;
  width: 100%;
  height: auto;
  aspect-ratio: 16 / 9;
}

.tags {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm);
}
.tags span {
  padding: var(--space-sm) 14px;
  border-radius: var(--radius-pill);
  font: var(--font-label);
}
.gallery {
  display: flex;
  gap: var(--space-sm);
  overflow: auto hidden;
  scroll-snap-type: x mandatory;
}
.gallery a {
  flex: 0 0 86%;
  scroll-snap-align: center;
  outline-offset: -2px;
}
.gallery a:only-child {
  flex-basis: 100%;
}
.gallery img {
  display: block;
  width: 100%;
  height: auto;
  aspect-ratio: 4 / 3;
  border-radius: var(--radius-card);
  background: var(--color-sunken);
  object-fit: cover;
}
.linked-tip {
  display: grid;
  gap: var(--space-xxs);
  text-decoration: none;
}
.section .overline {
  margin-bottom: calc(-1 * var(--space-sm));
}
.linked-tip .overline {
  margin-bottom: 0;
}

.prose h2 {
  margin-top: var(--space-xl);
}
.prose p,
.prose li {
  margin-top: var(--space-sm);
}
.prose ul {
  padding-left: var(--space-xl);
}
