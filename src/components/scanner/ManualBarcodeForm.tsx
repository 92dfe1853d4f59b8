import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { normalizeBarcode } from '../../domain/barcode';
import { MAX_TEXT_LENGTHS } from '../../domain/limits';
import { Button } from '../ui/Button';
import { Columns } from '../ui/Columns';
import { TextField } from '../ui/TextField';

interface ManualBarcodeFormProps {
  text: string;
  hasAutoFocus: boolean;
  onChangeText(text: string): void;
  /** Receives the barcode in normal form. */
  onSubmit(barcode: string): void;
  onCancel?(): void;
}

export function ManualBarcodeForm(props: ManualBarcodeFormProps): ReactNode {
  const { text, hasAutoFocus, onChangeText, onSubmit, onCancel } = props;
  const { t } = useTranslation();
  const { playHaptic } = useServices();
  const [wasRejected, setWasRejected] = useState(false);
  const barcode = normalizeBarcode(text);

  function submitText(): void {
    if (barcode === null) {
      playHaptic('warning');
      setWasRejected(true);
    } else {
      Keyboard.dismiss();
      onSubmit(barcode);
    }
  }

  return (
    <>
      <TextField
        label={t('foodEdit.barcode')}
        placeholder={t('lookup.scanner.placeholder')}
        icon="barcode-outline"
        inputMode="numeric"
        maxLength={MAX_TEXT_LENGTHS.barcode}
        autoFocus={hasAutoFocus}
        value={text}
        errorMessage={wasRejected && barcode === null ? t('foodEdit.invalidBarcode') : undefined}
        onChangeText={onChangeText}
        onSubmitEditing={submitText}
      />
      <Columns>
        {onCancel && <Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />}
        <Button
          label={t('lookup.scanner.submit')}
          variant={text === '' ? 'secondary' : 'primary'}
          onPress={submitText}
        />
      </Columns>
    </>
  );
}
