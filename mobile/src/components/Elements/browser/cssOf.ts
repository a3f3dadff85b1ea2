import type { CSSProperties } from 'react';
import { StyleSheet } from 'react-native';

interface Css {
  className: string;
  style?: CSSProperties;
}

/** What one sequence of styles comes to, and the longer sequences that begin with it. */
interface Known {
  css?: Css;
  longer?: WeakMap<object, Known>;
}

// In React Native Web, StyleSheet is also the function that turns styles into CSS.
const compile = StyleSheet as unknown as (style: unknown) => [string, CSSProperties | null];

const knownByKind: Record<string, Known> = {};

function follow(known: Known, style: unknown): Known {
  if (!style) return known;
  if (Array.isArray(style)) return style.reduce(follow, known);
  known.longer ??= new WeakMap();
  let next = known.longer.get(style);
  if (!next) known.longer.set(style, (next = {}));
  return next;
}

/** The attributes for a style on an element of that class. The same objects are merged once. */
export function cssOf(kind: string, style: unknown): Css {
  const known = follow((knownByKind[kind] ??= {}), style);
  if (!known.css) {
    const [classes, inline] = compile(style);
    known.css = { className: `${kind} ${classes}`, style: inline ?? undefined };
  }
  return known.css;
}
