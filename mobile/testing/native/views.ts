import { Component, createElement } from 'react';
import { StyleSheet } from 'react-native';

import { hardware } from './hardware';

const ROW_HEIGHT = 60;
let lastTag = 0;

/** There is no layout engine: a view fills the window, or is as high as a row. */
export class NativeView extends Component {
  _nativeTag = ++lastTag;
  isAttached = false;

  get layout() {
    const { flex, flexGrow, top, bottom, height } = StyleSheet.flatten(this.props.style) ?? {};
    const fills = flex > 0 || flexGrow > 0 || (top === 0 && bottom === 0);
    const ownHeight = typeof height === 'number' ? height : ROW_HEIGHT;
    const { screen } = hardware;
    return { x: 0, y: 0, width: screen.width, height: fills ? screen.height : ownHeight };
  }

  /** As a native event: it reaches the handler that the view has by then. */
  send(handler: string, nativeEvent: object = {}) {
    const event = { target: this._nativeTag, timeStamp: Date.now(), ...nativeEvent };
    if (!this.isAttached) return;
    this.props[handler]?.({ nativeEvent: event, timeStamp: event.timeStamp, persist() {} });
  }

  componentDidMount() {
    this.isAttached = true;
    if (this.props.onLayout)
      Promise.resolve().then(() => this.send('onLayout', { layout: this.layout }));
  }

  componentWillUnmount() {
    this.isAttached = false;
  }

  measure(answer) {
    answer(...Object.values(this.layout), 0, 0);
  }

  measureInWindow(answer) {
    answer(...Object.values(this.layout));
  }

  measureLayout(_relativeTo, answer) {
    answer(...Object.values(this.layout));
  }

  setNativeProps() {}
  focus() {}
  blur() {}
}

export function nativeView(name: string) {
  return class extends NativeView {
    static displayName = name;

    render() {
      return createElement(name === 'RCTView' ? 'View' : name, this.props);
    }
  };
}
