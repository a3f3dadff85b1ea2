* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--ground);
  color: var(--ink);
  font:
    var(--text-label) / 1.4 system-ui,
    sans-serif;
  accent-color: var(--ink);
}
h1 {
  font-size: var(--text-title);
  line-height: 1.2;
  letter-spacing: -0.02em;
}
h2 {
  font-size: var(--text-heading);
  line-height: 1.25;
  letter-spacing: -0.01em;
}
h1 + p,
h2 + p {
  margin-top: var(--space-xs);
}
h1,
h2,
p {
  overflow-wrap: anywhere;
}
strong {
  font-weight: 600;
}
small {
  display: block;
  color: var(--muted);
  font-size: var(--text-caption);
  font-weight: 400;
}
a,
button,
input,
select {
  color: inherit;
  font: inherit;
}
button {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
  text-align: inherit;
}
:focus-visible {
  outline: 2px solid var(--ink);
  outline-offset: 2px;
}
.muted {
  color: var(--muted);
}
.grow {
  flex: 1;
  min-width: 0;
}
.stack {
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
}
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-sm);
}
.card {
  border-radius: var(--radius-md);
  background: var(--card);
}
.padded {
  padding: var(--space-lg);
}
.icon {
  flex: none;
  width: 1.3em;
  height: 1.3em;
  fill: currentColor;
}
.empty {
  padding: var(--space-xxl) var(--space-lg);
  text-align: center;
}
.empty h2 {
  font-size: var(--text-body);
}
.problem {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  min-height: var(--size-row);
  padding: var(--space-sm) var(--space-md);
  border-radius: var(--radius-md);
  background: var(--ink);
  color: var(--onInk);
}
.problem :focus-visible {
  outline-color: var(--onInk);
}
.badge {
  display: inline-flex;
  align-items: center;
  gap: var(--space-xs);
  padding: 2px var(--space-sm);
  border: 1px solid var(--line);
  border-radius: var(--radius-pill);
  font-size: var(--text-caption);
  font-weight: 600;
  white-space: nowrap;
}
.badge.inverted {
  border-color: var(--ink);
  background: var(--ink);
  color: var(--onInk);
}
