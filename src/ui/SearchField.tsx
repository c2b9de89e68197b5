import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { IconButton } from './IconButton';
import { COMPACT_FONT_SCALE } from './Text';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, value, onChangeText, style }: SearchFieldProps): ReactElement {
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      icon={Search}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton icon={X} label="Clear search" onPress={() => onChangeText('')} />
        )
      }
      style={style}
    />
  );
}
