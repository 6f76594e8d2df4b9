import { type ReactNode, startTransition, useDeferredValue, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Icon, IconButton, useFieldStyles } from '@/components/ui';
import { useLayout } from '@/hooks/useLayout';
import { SIZE, SPACE, useTheme } from '@/theme';

interface SearchFieldProps {
  /** Called in a transition, so that typing never waits for the results. */
  onSearch: (text: string) => void;
}

export function SearchField({ onSearch }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colours, scheme } = useTheme();
  const { hasLargeText } = useLayout();
  const fieldStyles = useFieldStyles();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const isClearable = useDeferredValue(text !== '');

  function changeText(newText: string): void {
    setText(newText);
    startTransition(() => onSearch(newText));
  }

  function clearText(): void {
    changeText('');
    inputRef.current?.focus();
  }

  return (
    <View style={styles.field}>
      <TextInput
        ref={inputRef}
        aria-label={t('journal.search')}
        placeholder={t(hasLargeText ? 'journal.searchShort' : 'journal.search')}
        placeholderTextColor={colours.secondaryText}
        keyboardAppearance={scheme}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        onChangeText={changeText}
        style={[fieldStyles.box, fieldStyles.input, styles.input, isClearable && styles.clearable]}
      />
      <View style={styles.icon}>
        <Icon name="search" size={18} tone="secondary" />
      </View>
      {isClearable && (
        <View style={styles.clearButton}>
          <IconButton icon="close" label={t('journal.clearSearch')} onPress={clearText} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: { paddingLeft: SIZE.touchTarget - SPACE.xs },
  clearable: { paddingRight: SIZE.touchTarget },
  icon: { position: 'absolute', left: SPACE.md, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 2 },
});
