/** Handlers by the lower-case value of `KeyboardEvent.key`. */
export type Shortcuts = Readonly<Record<string, () => void>>;

export const SUPPORTS_SHORTCUTS: boolean = false;

/** React Native reports no key events outside a text input, so phones have no shortcuts. */
export function useShortcuts(_shortcuts: Shortcuts): void {}
