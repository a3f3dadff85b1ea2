.filters {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm);
}
.filters .field {
  flex: 1 1 9.75rem;
  max-width: 14rem;
}
.filters .field:has([type='search']) {
  flex: 2 1 12.5rem;
  max-width: 24rem;
}
.results {
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
  transition: opacity 0.1s 0.2s;
}
.results[aria-busy='true'] {
  opacity: 0.5;
}
.headline {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-md) var(--space-xxl);
  padding: 0 var(--space-xs);
}
.headline dt {
  color: var(--muted);
  font-size: var(--text-caption);
}
.headline dd {
  font-size: var(--text-title);
  font-variant-numeric: tabular-nums;
  font-weight: 300;
  line-height: 1.2;
}
.chart {
  padding: var(--space-md);
  font-size: var(--text-caption);
}
.chart figcaption {
  display: flex;
  gap: var(--space-md);
  margin-bottom: var(--space-md);
  color: var(--muted);
}
.chart .swatch {
  display: inline-block;
  width: 10px;
  height: 10px;
  margin-right: 6px;
  border-radius: 2px;
}
.chart-space {
  height: 240px;
}
td.column-name {
  min-width: 12rem;
  max-width: 26rem;
  overflow-wrap: anywhere;
}
td:is(.column-from, .column-to) {
  min-width: 10rem;
}
td.column-note {
  min-width: 8rem;
  max-width: 16rem;
  overflow-wrap: anywhere;
}
td:is(.column-madeAt, .column-day) {
  white-space: nowrap;
}
td:is(.column-quantity, .column-closing, .column-net, .column-delta) {
  font-weight: 600;
}
.unit {
  display: inline-block;
  min-width: 2.6em;
  text-align: left;
  color: var(--muted);
  font-size: var(--text-caption);
  font-weight: 400;
}
.explained {
  min-width: var(--space-xl);
  min-height: var(--space-xl);
  text-decoration: underline dotted var(--muted);
  text-underline-offset: 4px;
}
.explained.muted {
  font-size: var(--text-caption);
}
.formulas > div {
  padding: 12px 0;
  border-top: 1px solid var(--line);
}
.formulas dt {
  display: flex;
  justify-content: space-between;
  gap: var(--space-md);
  font-weight: 600;
}
.formulas dd {
  color: var(--muted);
}
.formulas dd + dd {
  color: var(--ink);
  font-variant-numeric: tabular-nums;
}
table:has(.unit) tfoot .column-quantity::after {
  display: inline-block;
  width: 2.9em;
  content: '';
  font-size: var(--text-caption);
  font-weight: 400;
}
@media (max-width: 80rem) {
  .results :is(th, td):not(:first-child, :last-child) {
    padding-inline: 6px;
  }
  td.column-name {
    min-width: 9rem;
  }
  td:is(.column-from, .column-to) {
    min-width: 7rem;
  }
}
/* On a phone each row becomes a block of labelled figures, and the headings a strip to sort by. */
@media (max-width: 40rem) {
  .filters .field.field {
    max-width: none;
  }
  .headline {
    column-gap: var(--space-lg);
  }
  .results :is(table, thead, tbody, tfoot) {
    display: block;
  }
  .results thead tr {
    display: flex;
    overflow-x: auto;
    white-space: nowrap;
  }
  .results th {
    display: flex;
    align-items: center;
  }
  .results :is(tbody, tfoot) tr {
    display: grid;
    grid-template-columns: repeat(3, minmax(0, 1fr));
    gap: var(--space-sm);
    padding: 12px var(--space-md);
    border-top: 1px solid var(--line);
  }
  .results thead tr:has(button)::before {
    align-self: center;
    padding-left: var(--space-md);
    content: 'Sort by';
    font-size: var(--text-caption);
    font-weight: 600;
  }
  .results [role='region'] :is(tbody, tfoot) tr td {
    height: auto;
    min-width: 0;
    padding: 0;
    border: 0;
    text-align: left;
    white-space: normal;
    overflow-wrap: anywhere;
  }
  .results
    td:is(
      :first-child,
      .column-name,
      .column-change,
      .column-detail,
      .column-reason,
      .column-note
    ) {
    grid-column: 1 / -1;
    max-width: none;
  }
  .results td:first-child {
    font-weight: 600;
  }
  .results .column-action {
    grid-column: span 2;
  }
  .results .column-action .button {
    width: 100%;
  }
  .results .badge {
    white-space: normal;
  }
  .results td:empty {
    display: none;
  }
  .results td:not(:first-child, .column-action)::before {
    display: block;
    color: var(--muted);
    content: attr(data-label);
    font-size: var(--text-caption);
    font-weight: 400;
  }
}
