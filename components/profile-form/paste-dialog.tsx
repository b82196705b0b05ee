import { parseCoordinates, type Position } from '@tarima/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/form/field';
import { Dialog, InputBox, type SheetProps } from '@/components/ui';

interface PasteDialogProps extends Pick<SheetProps, 'overlay'> {
  onRead: (position: Position) => void;
}

/** Asks for coordinates, or for a link from a maps app that holds them. */
export function PasteDialog({ overlay, onRead }: PasteDialogProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [refused, setRefused] = useState<string | null>(null);
  const label = t('profileForm.pin.coordinates');
  const error = text === refused ? t('profileForm.pin.unreadable') : undefined;

  function read(): void {
    const position = parseCoordinates(text);
    if (!position) return setRefused(text);
    overlay.close();
    onRead(position);
  }

  return (
    <Dialog
      overlay={overlay}
      title={t('profileForm.pin.paste')}
      confirm={{ label: t('profileForm.pin.place'), onPress: read }}
    >
      <Field label={label} hint={t('profileForm.pin.pasteHint')} error={error}>
        <InputBox
          autoFocus
          aria-label={label}
          placeholder="40.41678, -3.70379"
          autoCapitalize="none"
          autoCorrect={false}
          value={text}
          onChangeText={setText}
          onSubmitEditing={read}
          invalid={Boolean(error)}
        />
      </Field>
    </Dialog>
  );
}
