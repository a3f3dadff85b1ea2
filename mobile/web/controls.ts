// Two things that controls do on a phone or in plain HTML, and that react-native-web leaves out.

const CONTROL = ':is(button, [role=radio], [role=checkbox])';

const matches = (target: EventTarget | null, selector: string): target is HTMLElement =>
  target instanceof HTMLElement && target.matches(selector);

// A tap on a control leaves the focus in a field, so that the keyboard and the sheet above it hold still.
document.addEventListener('mousedown', event => {
  const onControl = matches(event.target, `${CONTROL}, ${CONTROL} *`);
  if (onControl && matches(document.activeElement, 'input')) event.preventDefault();
});

// Space chooses a radio, a tick or a tab.
document.addEventListener('keydown', event => {
  if (event.key !== ' ' || !matches(event.target, '[role=radio], [role=checkbox], [role=tab]'))
    return;
  event.preventDefault();
  event.target.click();
});
