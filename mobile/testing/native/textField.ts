import { createElement } from 'react';
import { TextInput } from 'react-native';

import { emit, hardware } from './hardware';
import { NativeView } from './views';

const KEYBOARD_HEIGHT = 300;

export const focus = { field: null as TextField | null, isKeyboardUp: false };

function moveFocus(field: TextField | null) {
  const previous = focus.field;
  if (field === previous) return;
  focus.field = field;
  previous?.send('onBlur');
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
      if (typeof text === 'string' && text !== this.text) this.show(text, text.length);
      if (start >= 0) this.selection = [start, end];
    },
  };

  /** Types over the selection. Returns the event, for the caller to deliver now or late. */
  insert(keys: string) {
    const [start, end] = this.selection;
    const room = (this.props.maxLength ?? Infinity) - this.text.length + end - start;
    const taken = keys.slice(0, room);
    if (taken === '' && start === end) return () => {};
    this.show(this.text.slice(0, start) + taken + this.text.slice(end), start + taken.length);
    const event = { text: this.text, eventCount: ++this.eventCount, timeStamp: Date.now() };
    return () => this.send('onChange', event);
  }

  pressEnter() {
    const event = { text: this.text, timeStamp: Date.now() };
    const { submitBehavior } = this.props;
    if (submitBehavior === 'newline') return this.insert('\n');
    return () => {
      this.send('onSubmitEditing', event);
      if (submitBehavior === 'blurAndSubmit') this.commands.blur();
    };
  }

  private show(text: string, caret: number) {
    this.text = text;
    this.selection = [caret, caret];
    this.forceUpdate();
  }

  componentDidMount() {
    super.componentDidMount();
    this.selection = [this.text.length, this.text.length];
    if (this.props.autoFocus) this.commands.focus();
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
