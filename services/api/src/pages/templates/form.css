/* Floating takes the legend off the fieldset's border. */
legend {
  float: left;
  width: 100%;
  padding: 0;
}
.field {
  clear: both;
  display: grid;
  gap: 6px;
}
fieldset .field {
  padding-top: 10px;
}
label {
  font: var(--font-label);
}

input,
textarea {
  width: 100%;
  min-height: var(--size-field);
  padding: 11px 14px;
  border: 1px solid var(--color-border-strong);
  border-radius: var(--radius-control);
  background: var(--color-card);
  color: var(--color-text-strong);
  font: var(--font-input);
  scroll-margin-block: var(--space-xxxl);
}
textarea {
  min-height: 4.5rem;
  field-sizing: content;
  resize: none;
}
input:focus-visible,
textarea:focus-visible {
  outline-offset: -1px;
}
::placeholder {
  color: var(--color-text-muted);
  opacity: 1;
}
[aria-invalid] {
  border-color: var(--color-danger);
  outline-color: var(--color-danger);
}
.field-error {
  color: var(--color-danger);
  font: var(--font-body-small);
}
.notice {
  padding: var(--space-md) 14px;
  border-radius: var(--radius-card);
  background: var(--color-danger-tint);
  color: var(--color-text-strong);
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  min-height: var(--size-button);
  padding: var(--space-sm) var(--space-lg);
  border: 1px solid transparent;
  border-radius: var(--radius-control);
  background: var(--color-action);
  color: var(--color-on-action);
  font: var(--font-subheading);
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button.tonal {
  background: var(--color-action-tint);
  color: var(--color-action);
}
.button:active {
  opacity: 0.65;
}
summary::-webkit-details-marker {
  display: none;
}
details[open] > summary {
  display: none;
}
