import type { ReactElement } from 'react';

import { TextField } from '@/components/ui/TextField';
import { scriptStrings } from '@/content/strings/scripts';
import {
  countCharacters,
  SCRIPT_BODY_MAX_LENGTH,
  SCRIPT_TITLE_MAX_LENGTH,
  validateScriptField,
  type ScriptDraft,
} from '@/lib/persistence/scriptDraft';

const strings = scriptStrings.editor;

type DraftFieldProps = {
  field: keyof ScriptDraft;
  value: string;
  /** An empty field is reported only after an attempt to save. */
  hasSubmitted: boolean;
  onChangeText: (text: string) => void;
};

/** Sets no `maxLength`, which would cut pasted text without a message. */
export function DraftField({
  field,
  value,
  hasSubmitted,
  onChangeText,
}: DraftFieldProps): ReactElement {
  const { label, placeholder, empty } = strings.fields[field];
  const maxLength = field === 'title' ? SCRIPT_TITLE_MAX_LENGTH : SCRIPT_BODY_MAX_LENGTH;
  const characterCount = countCharacters(value.trim());
  const errorCode = validateScriptField(field, value);
  const errorMessages = {
    empty: hasSubmitted ? empty : null,
    tooLong: strings.formatTooLong(characterCount - maxLength),
  };

  return (
    <TextField
      label={label}
      placeholder={placeholder}
      multiline={field === 'body'}
      value={value}
      onChangeText={onChangeText}
      counter={strings.formatCounter(characterCount, maxLength)}
      error={errorCode && errorMessages[errorCode]}
    />
  );
}
