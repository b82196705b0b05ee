import { useEffect, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

/** The sheet library's own input throws on blur in a browser, which moves the page itself anyway. */
export function SheetInput({
  ref,
  autoFocus,
  ...props
}: TextInputProps & { ref?: Ref<TextInput | null> }): ReactNode {
  const input = useRef<TextInput & HTMLElement>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => input.current, []);
  // The sheet mounts off screen, where the browser's own autofocus would scroll its title away.
  useEffect(() => {
    if (autoFocus) input.current?.focus({ preventScroll: true });
  }, [autoFocus]);
  return <TextInput ref={input} {...props} />;
}
