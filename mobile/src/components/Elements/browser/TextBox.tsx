import { type CSSProperties, type ReactNode, type Ref, useLayoutEffect, useRef } from 'react';

import type { TextBoxProps } from '../props';
import { cssOf } from './cssOf';

const TYPED_MODES = ['email', 'tel', 'url'];

function selectAll(input: HTMLInputElement): void {
  const { value } = input;
  input.select();
  // Safari places its caret after the focus. By then a scanner may have begun to type.
  setTimeout(() => input.value === value && input.matches(':focus') && input.select());
}

/**
 * Each is a form of its own. Otherwise a browser's autofill reads every field of the page, those of
 * covered screens too, at each focus and each change of address.
 */
export function TextBox(props: TextBoxProps): ReactNode {
  const { inputMode, autoFocus, autoCorrect = true } = props;
  const { className, style } = cssOf('text-box', props.style);
  const form = useRef<HTMLFormElement>(null);
  // React's own works only at the mount, and a screen may be mounted before it opens.
  useLayoutEffect(() => {
    if (autoFocus) form.current!.querySelector('input')!.focus();
  }, [autoFocus]);
  return (
    <form
      ref={form}
      className="lone-field"
      noValidate
      onSubmit={event => {
        event.preventDefault();
        const text = event.currentTarget.querySelector('input')!.value;
        props.onSubmitEditing?.({ nativeEvent: { text } });
      }}
    >
      <input
        ref={props.ref as Ref<HTMLInputElement>}
        className={className}
        style={{ ...style, '--placeholder': props.placeholderTextColor } as CSSProperties}
        type={TYPED_MODES.find(mode => mode === inputMode)}
        dir="auto"
        role={props.role}
        aria-label={props['aria-label']}
        aria-invalid={props['aria-invalid']}
        value={props.value}
        placeholder={props.placeholder}
        maxLength={props.maxLength}
        inputMode={inputMode}
        enterKeyHint={props.returnKeyType}
        autoCapitalize={props.autoCapitalize}
        autoComplete={props.autoComplete}
        autoCorrect={autoCorrect ? 'on' : 'off'}
        spellCheck={autoCorrect}
        onChange={({ target }) => props.onChangeText?.(target.value)}
        onBlur={props.onBlur}
        onFocus={({ target }) => {
          if (props.selectTextOnFocus) selectAll(target);
          props.onFocus?.();
        }}
      />
    </form>
  );
}
