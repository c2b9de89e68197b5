import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';

import { formatHexColor, parseHexColor } from '../../../core/color/hexColor';
import type { Color } from '../../../core/skin/types';
import { DENSE_FONT_SCALE } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';

/** Latin letters and digits whatever the user's language, and no word suggestions. */
const KEYBOARD_TYPE = Platform.OS === 'android' ? 'visible-password' : 'ascii-capable';
/** Fits seven characters at the largest text scale. */
const MIN_WIDTH_DP = 108;

interface HexFieldProps {
  color: Color;
  onChange: (color: Color) => void;
  /** Called on Enter with valid text. */
  onSubmit: () => void;
}

/** Typed text, which is shown for as long as `color` is the current color. */
interface Draft {
  text: string;
  color: Color;
  /** The color before typing began, which invalid text leaves in effect. */
  initialColor: Color;
  isErrorVisible: boolean;
}

export function HexField({ color, onChange, onSubmit }: HexFieldProps): ReactElement {
  const [latestDraft, setDraft] = useState<Draft | null>(null);
  const draft = latestDraft?.color === color ? latestDraft : null;

  const changeText = (text: string): void => {
    const initialColor = draft?.initialColor ?? color;
    const nextColor = parseHexColor(text) ?? initialColor;
    setDraft({ text, color: nextColor, initialColor, isErrorVisible: false });
    onChange(nextColor);
  };

  const validateDraft = (): boolean => {
    const isValid = !draft || parseHexColor(draft.text) !== null;
    setDraft(isValid ? null : { ...draft, isErrorVisible: true });
    return isValid;
  };

  return (
    <TextField
      label="Hex color"
      isLabelHidden
      value={draft?.text ?? formatHexColor(color)}
      errorText={draft?.isErrorVisible ? 'Use 3 or 6 digits: 0–9, A–F' : undefined}
      onChangeText={changeText}
      onBlur={validateDraft}
      onSubmitEditing={() => validateDraft() && onSubmit()}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      keyboardType={KEYBOARD_TYPE}
      selectTextOnFocus
      enterKeyHint="done"
      maxFontSizeMultiplier={DENSE_FONT_SCALE}
      style={{ flex: 1, minWidth: MIN_WIDTH_DP }}
    />
  );
}
