// Plain elements. Each of React Native Web's own runs a dozen hooks, merges its styles anew at
// every render and is a paint layer, and a screen has hundreds.
import './elements.css';
import './browser/earlyTaps';

import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import {
  type AriaRole,
  type CSSProperties,
  type ReactNode,
  type Ref,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
} from 'react';

import { cssOf } from './browser/cssOf';
import type { BoxProps, GlyphProps, ScrollerProps, TargetProps, WordsProps } from './props';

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

export function Scroller(props: ScrollerProps): ReactNode {
  const { onScroll, onLayout, contentContainerStyle, children } = props;
  const scroller = useRef<HTMLDivElement>(null);
  useImperativeHandle(props.ref as Ref<HTMLDivElement>, () => scroller.current!, []);
  const tellHeight = useEffectEvent((height: number) =>
    onLayout?.({ nativeEvent: { layout: { height } } }),
  );
  const isMeasured = onLayout !== undefined;
  useEffect(() => {
    if (!isMeasured) return;
    const observer = new ResizeObserver(([entry]) => tellHeight(entry!.contentRect.height));
    observer.observe(scroller.current!);
    return () => observer.disconnect();
  }, [isMeasured]);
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
  const { pressedColor } = props;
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
      aria-label={props['aria-label']}
      aria-checked={props['aria-checked']}
      aria-expanded={props['aria-expanded']}
      aria-selected={props['aria-selected']}
      onClick={props.onPress}
    >
      {props.children}
    </button>
  );
}
