/* React Native's defaults. With :where, any style that a component gives outweighs them. */
:where(.box) {
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-content: flex-start;
  align-items: stretch;
  box-sizing: border-box;
  min-width: 0;
  min-height: 0;
  border: 0 solid;
}

:where(.scroller) {
  position: relative;
  flex: 1 1 auto;
  overflow: hidden auto;
}

:where(.target) {
  margin: 0;
  padding: 0;
  background: none;
  cursor: pointer;
  touch-action: manipulation;
  -webkit-user-select: none;
  user-select: none;
}

.target:disabled {
  cursor: default;
}

.dims:enabled:active {
  opacity: 0.6;
}

.fills:enabled:active {
  background-color: var(--pressed);
}

:where(.words, .text-box) {
  box-sizing: border-box;
  margin: 0;
  font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
  font-weight: inherit;
}

.lone-field {
  display: contents;
}

/* Each field shows its focus in another way than a ring. */
:where(.text-box) {
  position: relative;
  padding: 0;
  border: 0;
  border-radius: 0;
  outline: 0;
  background: none;
  appearance: none;
}

.text-box::placeholder {
  color: var(--placeholder);
  opacity: 1;
}

:where(.words) {
  text-align: start;
  unicode-bidi: plaintext;
  white-space: pre-wrap;
  overflow-wrap: break-word;
}

:where(.one-line, .clamped) {
  max-width: 100%;
  text-overflow: ellipsis;
}

:where(.one-line) {
  overflow: hidden;
  white-space: nowrap;
  overflow-wrap: normal;
}

:where(.clamped) {
  display: -webkit-box;
  overflow: clip;
  -webkit-box-orient: vertical;
}

:where(.glyph) {
  font-family: MaterialDesignIcons;
  text-align: start;
  -webkit-user-select: none;
  user-select: none;
}
