import { type ReactElement, useState } from 'react';
import { ValidationError } from 'yup';

import { skinNameSchema } from '../../core/skin/skinNames';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/TextField';

interface SkinNameFormProps {
  initialText: string;
  onChangeText: (text: string) => void;
  /** Receives a valid, normalized name. */
  onSubmit: (name: string) => void;
}

export function SkinNameForm({
  initialText,
  onChangeText,
  onSubmit,
}: SkinNameFormProps): ReactElement {
  const [text, setText] = useState(initialText);
  const [errorText, setErrorText] = useState<string>();

  function changeText(newText: string): void {
    setText(newText);
    setErrorText(undefined);
    onChangeText(newText);
  }

  function submitName(): void {
    try {
      onSubmit(skinNameSchema.validateSync(text));
    } catch (error) {
      if (!ValidationError.isError(error)) throw error;
      setErrorText(error.message);
    }
  }

  return (
    <>
      <TextField
        label="Name"
        value={text}
        errorText={errorText}
        autoFocus
        selectTextOnFocus
        autoCorrect={false}
        enterKeyHint="done"
        submitBehavior="submit"
        onChangeText={changeText}
        onSubmitEditing={submitName}
      />
      <Button variant="primary" label="Save" onPress={submitName} />
    </>
  );
}
