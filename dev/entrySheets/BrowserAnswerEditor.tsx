import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import {
  ANSWER_TEXT_STYLE,
  type AnswerEditorProps,
} from '../../mobile/src/services/entrySheets/AnswerEditor';
import { createStyleHook } from '../../mobile/src/theme/createStyleHook';

/** The phone's editor runs in a WebView, which does not load in a browser. */
export function BrowserAnswerEditor({
  value,
  label,
  onChangeText,
  onFocusChange,
}: AnswerEditorProps): ReactElement {
  const styles = useStyles();
  return (
    <TextInput
      multiline
      aria-label={label}
      value={value}
      onChangeText={onChangeText}
      onFocus={() => onFocusChange(true)}
      onBlur={() => onFocusChange(false)}
      style={styles.input}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  input: { ...ANSWER_TEXT_STYLE, flex: 1, color: colors.text, outlineStyle: 'solid', outlineWidth: 0 },
}));
