import type { ReactNode } from 'react';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const clearButton = (
    <IconButton
      icon="close-circle"
      iconSize={19}
      color="subtle-foreground"
      label="Clear search"
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <TextField
      role="searchbox"
      icon="search"
      isLabelHidden
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      accessory={props.value !== '' && clearButton}
      {...props}
    />
  );
}
