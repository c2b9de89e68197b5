import { type ComponentProps, type ReactElement, useRef } from 'react';
import type { TextInput } from 'react-native';

import type { PackFields, PackTextChanges } from '../../core/pack/types';
import type { PackErrors } from '../../core/pack/validatePack';
import { TextField } from '../../ui/TextField';

interface PackFieldsFormProps {
  fields: PackFields;
  errors: PackErrors | null;
  onChangeText: (changes: PackTextChanges) => void;
  onFocus: () => void;
}

export function PackFieldsForm({
  fields,
  errors,
  onChangeText,
  onFocus,
}: PackFieldsFormProps): ReactElement {
  const creatorRef = useRef<TextInput>(null);
  const descriptionRef = useRef<TextInput>(null);
  const bindField = (field: keyof PackFields): Partial<ComponentProps<typeof TextField>> => ({
    value: fields[field],
    errorText: errors?.fields[field],
    onChangeText: (text) => onChangeText({ fields: { [field]: text } }),
    onFocus,
  });
  return (
    <>
      <TextField
        {...bindField('name')}
        label="Pack name"
        placeholder="Shown in the game"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => creatorRef.current?.focus()}
      />
      <TextField
        {...bindField('creator')}
        ref={creatorRef}
        label="Creator name"
        placeholder="Your nickname"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => descriptionRef.current?.focus()}
      />
      <TextField
        {...bindField('description')}
        ref={descriptionRef}
        label="Description"
        placeholder="Optional"
        multiline
      />
    </>
  );
}
