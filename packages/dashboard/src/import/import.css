.file-drop {
  position: relative;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  min-height: 22rem;
  border: 1px dashed var(--muted);
}
.file-drop[data-hovered='true'] {
  border-style: solid;
  background: var(--pressed);
}
.file-drop:has(:focus-visible) .button {
  outline: 2px solid var(--ink);
  outline-offset: 2px;
}
.file-drop .icon {
  font-size: var(--text-title);
}
.file-drop .button {
  margin-top: var(--space-md);
}
.file-drop input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
  cursor: pointer;
}
.import-form {
  min-width: 0;
  padding: 0;
  border: 0;
}
.import-fields {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(12rem, 1fr));
  gap: var(--space-md);
}
.import-fields:not(.import-options) :is(label, small) {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.import-fields [data-ignored='true'] {
  color: var(--muted);
}
.import-options {
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 15rem), 1fr));
}
.import-options .button {
  place-self: start;
  margin-top: var(--space-lg);
}
.import-sums {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 24rem), 1fr));
  align-items: start;
  gap: var(--space-md) var(--space-xl);
}
.import-parts h3 {
  color: var(--muted);
  font-size: var(--text-caption);
  font-weight: 400;
}
.import-parts div {
  display: flex;
  justify-content: space-between;
  gap: var(--space-md);
  padding: var(--space-sm) 0;
  border-bottom: 1px solid var(--line);
}
.import-parts dd {
  font-variant-numeric: tabular-nums;
  font-weight: 600;
}
.import-remarks p + p {
  margin-top: var(--space-xs);
}
.import-sums:empty,
.import-remarks:empty {
  display: none;
}
.import-choice {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  min-height: var(--size-target);
  cursor: pointer;
}
.import-choice input {
  flex: none;
  width: var(--space-lg);
  height: var(--space-lg);
}
.import-go {
  column-gap: var(--space-md);
}
.import-link {
  text-decoration: none;
}
.import-rows .column-detail {
  min-width: 12rem;
}
.import-rows .column-line {
  font-variant-numeric: tabular-nums;
}
.import-progress progress {
  width: 100%;
}
@media (max-width: 40rem) {
  .import-options .button {
    margin-top: 0;
  }
  .results.import-rows thead {
    display: none;
  }
  .import-rows td.column-line::before {
    content: attr(data-label) ' ';
  }
}
