import { createElement } from 'react';
import { TextInput } from 'react-native';

import { emit, hardware } from './hardware';
import { NativeView } from './views';

const KEYBOARD_HEIGHT = 300;
export const PERSON_GAP_MS = 300;

export const focus = { field: null as TextField | null, isKeyboardUp: false };

let keyMs = 0;

/** Keys carry their own times, so a test need not wait between them, nor a slow machine stretch them. */
const timeAfter = (gapMs: number) => (keyMs += gapMs);

function moveFocus(field: TextField | null, gapMs = PERSON_GAP_MS) {
  const previous = focus.field;
  if (field === previous) return;
  focus.field = field;
  previous?.send('onBlur', { timeStamp: timeAfter(gapMs) });
  field?.send('onFocus');

  const isUp = field !== null && field.props.showSoftInputOnFocus !== false;
  if (isUp === focus.isKeyboardUp) return;
  focus.isKeyboardUp = isUp;
  const { width, height: screenHeight } = hardware.screen;
  const height = isUp ? KEYBOARD_HEIGHT : 0;
  const endCoordinates = { screenX: 0, screenY: screenHeight - height, width, height };
  for (const when of ['Will', 'Did']) {
    emit(`keyboard${when}${isUp ? 'Show' : 'Hide'}`, { endCoordinates, duration: 0 });
  }
}

/**
 * ReactEditText and RCTTextInputComponentView. The field owns its text, and takes JavaScript's
 * only if JavaScript had heard of every key by then.
 */
export class TextField extends NativeView {
  text: string = this.props.text ?? '';
  selection = [0, this.text.length];
  private eventCount = 0;

  commands = {
    focus: () => {
      if (this.props.selectTextOnFocus) this.selection = [0, this.text.length];
      moveFocus(this);
    },
    blur: () => focus.field === this && moveFocus(null),
    setTextAndSelection: (eventCount, text, start, end) => {
      if (eventCount !== this.eventCount) return;
      if (typeof text === 'string' && text !== this.text) this.hold(text, text.length);
      if (start >= 0) this.selection = [start, end];
      this.forceUpdate();
    },
  };

  /** Types over the selection. Returns the event, for the caller to deliver now or late. */
  insert(keys: string, gapMs: number) {
    const [start, end] = this.selection;
    const room = (this.props.maxLength ?? Infinity) - this.text.length + end - start;
    const taken = keys.slice(0, room);
    const before = this.text;
    this.hold(this.text.slice(0, start) + taken + this.text.slice(end), start + taken.length);
    if (this.text === before) return () => {};
    const event = { text: this.text, eventCount: ++this.eventCount, timeStamp: timeAfter(gapMs) };
    return () => {
      this.send('onChange', event);
      this.forceUpdate();
    };
  }

  pressEnter(gapMs: number) {
    const event = { text: this.text, timeStamp: timeAfter(gapMs) };
    const { submitBehavior } = this.props;
    if (submitBehavior === 'newline') return this.insert('\n', gapMs);
    return () => {
      this.send('onSubmitEditing', event);
      if (submitBehavior === 'blurAndSubmit') this.commands.blur();
    };
  }

  private hold(text: string, caret: number) {
    this.text = text;
    this.selection = [caret, caret];
  }

  componentDidMount() {
    super.componentDidMount();
    this.selection = [this.text.length, this.text.length];
    // It takes the focus when it reaches the window, after React has finished.
    if (this.props.autoFocus) setTimeout(() => this.isAttached && this.commands.focus());
  }

  componentWillUnmount() {
    super.componentWillUnmount();
    this.commands.blur();
  }

  focus() {
    TextInput.State.focusTextInput(this);
  }

  blur() {
    TextInput.State.blurTextInput(this);
  }

  render() {
    return createElement('TextInput', { ...this.props, value: this.text, field: this });
  }
}

/** Returns the events that the keys cause, each to be called when JavaScript is to hear of it. */
export function* eventsOfKeys(keys: string, gapMs = 10) {
  timeAfter(1000);
  for (const key of keys) {
    const { field } = focus;
    // Android would hand it to whichever button has the focus.
    if (!field) throw new Error(`No field has the focus, so “${key}” could press a button`);
    if (key === '\t') yield () => moveFocus(null, gapMs);
    else yield key === '\n' ? field.pressEnter(gapMs) : field.insert(key, gapMs);
  }
}
