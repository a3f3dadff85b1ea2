.label-choices .field:nth-child(odd) {
  flex-basis: 15rem;
  max-width: 20rem;
}
.label-sheets {
  display: grid;
  gap: var(--space-lg);
  overflow-x: auto;
}
/* Paper is white and ink is black, in dark mode too. */
.label-sheet {
  display: grid;
  place-content: center;
  background: #fff;
  color: #000;
  font-size: calc(var(--label-height) * 0.06 + 1.7mm);
  line-height: 1.2;
}
/* The padding is the QR code's quiet zone, and allows for a printer that feeds a little off. */
.label {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  align-items: center;
  gap: 3mm;
  padding: 0 3mm;
  overflow-wrap: anywhere;
}
.label svg {
  width: min(var(--label-height) - 5mm, 24mm);
  height: auto;
}
.label strong,
.label-caption {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
.label-name {
  text-align: left;
}
.label.zone .label-name {
  font-weight: 400;
}
.label.item .label-name {
  -webkit-line-clamp: 4;
}
.label-caption {
  margin-top: 0.5mm;
  font-size: 0.8em;
  -webkit-line-clamp: 1;
}
@media screen {
  .label {
    border-radius: 2mm;
    outline: 1px solid #ddd;
  }
}
@media print {
  :root:has(.label-sheets),
  :root:has(.label-sheets) body {
    background: #fff;
    color-scheme: light;
  }
  body:has(.label-sheets) :is(.sidebar, .page > :not(.label-sheets)) {
    display: none;
  }
  body:has(.label-sheets) :is(.frame, .page, .label-sheets) {
    display: block;
    min-height: 0;
    padding: 0;
    overflow: visible;
    outline: 0;
  }
  /* Rounding must not let a sheet spill onto a page of its own. */
  .label-sheet {
    max-height: 100vh;
    overflow: hidden;
    break-inside: avoid;
  }
  .label-sheet + .label-sheet {
    break-before: page;
  }
}
