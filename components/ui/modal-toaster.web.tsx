/** A browser's modal is part of the page, where a second toaster would announce each toast twice. */
export function ModalToaster(): null {
  return null;
}
