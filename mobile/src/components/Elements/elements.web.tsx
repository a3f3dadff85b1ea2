// Plain elements. Each of React Native Web's own runs a dozen hooks, merges its styles anew at
// every render and is a paint layer, and a screen has hundreds.
import './elements.css';

import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import {
  type AriaRole,
  type CSSProperties,
  type ReactNode,
  type Ref,
  useImperativeHandle,
  useRef,
} from 'react';

import { cssOf } from './browser/cssOf';
import { isPageStill } from './browser/earlyTaps';
import { useLayoutEvents } from './browser/useLayoutEvents';
import type {
  BoxProps,
  GaugeProps,
  GlyphProps,
  ScrollerProps,
  TargetProps,
  WordsProps,
} from './props';

export { TextBox } from './browser/TextBox';

export function Box(props: BoxProps): ReactNode {
  const { className, style } = cssOf('box', props.style);
  return (
    <div
      ref={props.ref as Ref<HTMLDivElement>}
      className={className}
      style={style}
      role={props.role as AriaRole}
      aria-label={props['aria-label']}
      aria-hidden={props['aria-hidden']}
      aria-modal={props['aria-modal']}
      inert={props.inert}
      data-testid={props.testID}
    >
      {props.children}
    </div>
  );
}

export function Gauge({ ref, style, onLayout, ...rest }: GaugeProps): ReactNode {
  const gauge = useRef<HTMLDivElement>(null);
  useImperativeHandle(ref as Ref<HTMLDivElement>, () => gauge.current!, []);
  useLayoutEvents(gauge, onLayout);
  return <div ref={gauge} {...cssOf('box', style)} {...rest} />;
}

export function Scroller(props: ScrollerProps): ReactNode {
  const { onScroll, onLayout, contentContainerStyle, children } = props;
  const scroller = useRef<HTMLDivElement>(null);
  useImperativeHandle(props.ref as Ref<HTMLDivElement>, () => scroller.current!, []);
  useLayoutEvents(scroller, onLayout);
  return (
    <div
      ref={scroller}
      {...cssOf('box scroller', props.style)}
      tabIndex={props.tabIndex}
      onScroll={({ currentTarget }) =>
        onScroll?.({ nativeEvent: { contentOffset: { y: currentTarget.scrollTop } } })
      }
    >
      {contentContainerStyle ? <Box style={contentContainerStyle}>{children}</Box> : children}
    </div>
  );
}

export function Words(props: WordsProps): ReactNode {
  const { role, numberOfLines: lines } = props;
  const Tag = role === 'heading' ? (`h${props['aria-level'] ?? 1}` as const) : 'span';
  const kind = lines ? (lines > 1 ? 'words clamped' : 'words one-line') : 'words';
  const { className, style } = cssOf(kind, props.style);
  return (
    <Tag
      className={className}
      style={lines && lines > 1 ? { ...style, WebkitLineClamp: lines } : style}
      aria-hidden={props['aria-hidden']}
    >
      {props.children}
    </Tag>
  );
}

export function Glyph({ name, size, style, ...meaning }: GlyphProps): ReactNode {
  return (
    <span className={cssOf('glyph', style).className} style={{ fontSize: size }} {...meaning}>
      {String.fromCodePoint(glyphs[name])}
    </span>
  );
}

export function Target(props: TargetProps): ReactNode {
  const { pressedColor, onFingerDown } = props;
  const { className, style } = cssOf(
    pressedColor ? 'box target fills' : 'box target dims',
    props.style,
  );
  return (
    <button
      type="button"
      className={className}
      style={pressedColor ? ({ ...style, '--pressed': pressedColor } as CSSProperties) : style}
      role={props.role}
      disabled={props.disabled}
      tabIndex={props.tabIndex}
      aria-hidden={props['aria-hidden']}
      aria-label={props['aria-label']}
      aria-checked={props['aria-checked']}
      aria-expanded={props['aria-expanded']}
      aria-selected={props['aria-selected']}
      onClick={props.onPress}
      onPointerDown={onFingerDown && (({ timeStamp }) => isPageStill(timeStamp) && onFingerDown())}
    >
      {props.children}
    </button>
  );
}
