/** The input that tells its sheet to rise with the keyboard. */
export { BottomSheetTextInput as SheetInput } from '@gorhom/bottom-sheet';
