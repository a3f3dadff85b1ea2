.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  min-height: var(--size-target);
  padding: 0 var(--space-md);
  border: 1px solid transparent;
  border-radius: var(--radius-sm);
  font-weight: 600;
  white-space: nowrap;
}
.button.outline {
  border-color: var(--line);
  background: var(--card);
  color: var(--ink);
}
.button.primary {
  padding: 0 var(--space-lg);
  background: var(--ink);
  color: var(--onInk);
}
.button.quiet {
  color: var(--muted);
  font-weight: 400;
}
.button:not(.primary):hover {
  background: var(--pressed);
}
.button:active,
.button.primary:hover {
  opacity: 0.8;
}
.button.button:disabled {
  border-color: transparent;
  background: var(--pressed);
  color: var(--muted);
  cursor: default;
  opacity: 1;
}
.field {
  display: flex;
  flex-direction: column;
  gap: var(--space-xs);
  min-width: 0;
}
.field label {
  color: var(--muted);
  font-size: var(--text-caption);
}
.field :is(input, select) {
  width: 100%;
  min-height: var(--size-target);
  padding: 0 var(--space-md);
  border: 1px solid var(--line);
  border-radius: var(--radius-sm);
  background: var(--card);
  font-size: 1rem;
  text-overflow: ellipsis;
}
/* Two gradients draw the arrow, so that it takes its colour from the tokens. */
.field select {
  padding-right: var(--space-xl);
  appearance: none;
  background:
    linear-gradient(45deg, transparent 50%, var(--muted) 50%) right 20px center / 5px 5px no-repeat,
    linear-gradient(135deg, var(--muted) 50%, transparent 50%) right 15px center / 5px 5px no-repeat
      var(--card);
}
.field ::placeholder {
  color: var(--muted);
}
.field :focus-visible {
  outline-offset: -1px;
}
.field [aria-invalid='true'] {
  border-color: var(--ink);
}
.field-error {
  display: flex;
  gap: var(--space-xs);
  font-size: var(--text-caption);
  font-weight: 600;
}
.segmented {
  display: flex;
  align-self: start;
  max-width: 100%;
  overflow-x: auto;
  border-radius: var(--radius-md);
  background: var(--pressed);
}
.segmented button {
  min-height: var(--size-target);
  padding: 0 var(--space-md);
  border: var(--space-xs) solid transparent;
  border-radius: var(--radius-md);
  background-clip: padding-box;
  color: var(--muted);
  outline-offset: -4px;
  white-space: nowrap;
}
.segmented [aria-pressed='true'] {
  background-color: var(--card);
  color: var(--ink);
  font-weight: 600;
}
@media (max-width: 40rem) {
  .segmented {
    flex-wrap: wrap;
    align-self: stretch;
  }
  .segmented button {
    flex: 1;
    padding: 0 var(--space-sm);
    text-align: center;
  }
}
.rows {
  padding: 0;
  overflow: hidden;
  list-style: none;
}
.rows li {
  display: flex;
}
.rows li + li {
  border-top: 1px solid var(--line);
}
.rows button {
  display: flex;
  align-items: center;
  gap: var(--space-xs);
  width: 100%;
  min-height: var(--size-row);
  padding: var(--space-sm) var(--space-md);
  outline-offset: -4px;
  font-size: var(--text-body);
  overflow-wrap: anywhere;
}
.rows .row-action {
  flex: none;
  width: auto;
  border-left: 1px solid var(--line);
}
.rows button:hover {
  background: var(--pressed);
}
dialog {
  width: var(--size-dialog);
  margin: auto;
  padding: var(--space-lg);
  border: 1px solid var(--line);
  border-radius: var(--radius-lg);
  background: var(--card);
  color: inherit;
}
dialog:not([open]) {
  display: none;
}
dialog::backdrop {
  background: var(--scrim);
}
dialog .actions .button {
  flex: 1;
}
