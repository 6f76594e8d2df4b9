import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Icon, IconButton, useFieldStyles } from '@/components/ui';
import { useLayout } from '@/hooks/useLayout';
import { SIZE, SPACE, useTheme } from '@/theme';

interface SearchFieldProps {
  value: string;
  onChange: (text: string) => void;
}

export function SearchField({ value, onChange }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colours, scheme } = useTheme();
  const { hasLargeText } = useLayout();
  const fieldStyles = useFieldStyles();
  const inputRef = useRef<TextInput>(null);

  function clearText(): void {
    onChange('');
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
        value={value}
        onChangeText={onChange}
        style={[fieldStyles.box, fieldStyles.input, styles.input, value !== '' && styles.clearable]}
      />
      <View style={styles.icon}>
        <Icon name="search" size={18} tone="secondary" />
      </View>
      {value !== '' && (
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
