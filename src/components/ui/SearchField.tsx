import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_TEXT_LENGTHS } from '../../domain/limits';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      role="searchbox"
      shape="pill"
      icon="search-outline"
      isLabelHidden
      placeholder={props.label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_TEXT_LENGTHS.searchQuery}
      accessory={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            label={t('common.clearSearch')}
            variant="plain"
            color="secondaryText"
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
