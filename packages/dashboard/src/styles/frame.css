.lobby {
  max-width: 26rem;
  margin: 0 auto;
  padding: 16vh var(--space-md) var(--space-xxl);
}
.lobby header {
  margin-bottom: var(--space-sm);
}
.product {
  margin-bottom: var(--space-xl);
  font-weight: 600;
}
.frame {
  display: grid;
  grid-template-columns: 15.5rem minmax(0, 1fr);
  min-height: 100dvh;
}
.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
  height: 100dvh;
  padding: var(--space-md) var(--space-sm);
  overflow-y: auto;
  border-right: 1px solid var(--line);
  background: var(--card);
}
.sidebar-top {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
}
.sidebar-top .button {
  display: none;
}
.sidebar a,
.sidebar-end .button {
  display: flex;
  align-items: center;
  justify-content: start;
  gap: var(--space-sm);
  min-height: 40px;
  padding: var(--space-sm) var(--space-md);
  border: 0;
  border-radius: var(--radius-sm);
  color: var(--muted);
  text-decoration: none;
}
.sidebar a:hover,
.sidebar a[aria-current] {
  background: var(--fill);
  color: var(--ink);
}
.sidebar a[aria-current] {
  font-weight: 600;
}
.sidebar .switcher {
  flex: 1;
  min-width: 0;
  color: var(--ink);
  font-size: var(--text-body);
  overflow-wrap: anywhere;
}
.sidebar nav {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: var(--space-md);
}
.sidebar nav small {
  padding: var(--space-xs) var(--space-md);
}
.sidebar-end {
  display: grid;
  margin-top: auto;
}
.page {
  display: flex;
  flex-direction: column;
  gap: var(--space-lg);
  width: 100%;
  max-width: 90rem;
  padding: var(--space-xl) var(--space-xl) var(--space-xxl);
}
.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: var(--space-md);
}
.page-header .grow {
  flex-basis: 18rem;
}
.narrow {
  max-width: var(--size-dialog);
}
@media (pointer: coarse) {
  .sidebar a,
  .sidebar-end .button {
    min-height: var(--size-target);
  }
}
@media (max-width: 64rem) {
  .frame {
    display: block;
  }
  .sidebar {
    position: static;
    height: auto;
    padding: var(--space-sm) var(--space-md) var(--space-sm) 0;
    border-right: 0;
    border-bottom: 1px solid var(--line);
  }
  .sidebar-top {
    justify-content: space-between;
  }
  .sidebar .switcher {
    flex: 0 1 auto;
  }
  .sidebar-top .button {
    display: inline-flex;
  }
  .sidebar nav {
    padding-left: var(--space-md);
  }
  .sidebar nav[data-open='false'] {
    display: none;
  }
  .page {
    padding: var(--space-lg) var(--space-md) var(--space-xxl);
  }
}
