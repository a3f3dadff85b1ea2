.table-scroll {
  overflow-x: auto;
}
table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  height: var(--size-row);
  padding: var(--space-sm) 12px;
  text-align: left;
}
:is(th, td):first-child {
  padding-left: var(--space-md);
}
:is(th, td):last-child {
  padding-right: var(--space-md);
}
th {
  padding-block: 0;
  color: var(--muted);
  font-size: var(--text-caption);
  font-weight: 400;
}
th button {
  display: inline-flex;
  align-items: center;
  gap: 2px;
  min-height: var(--size-target);
  padding-block: var(--space-xs);
}
th[aria-sort],
th button:hover {
  color: var(--ink);
}
td {
  border-top: 1px solid var(--line);
}
tfoot td {
  font-weight: 600;
}
.numeric {
  font-variant-numeric: tabular-nums;
  text-align: right;
}
td.numeric {
  white-space: nowrap;
}
