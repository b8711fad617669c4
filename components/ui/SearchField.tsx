import { memo, useRef } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { Radius, Size, Space } from '@/constants/theme/Metrics';
import { t } from '@/utils/i18n';

import { RoundButton } from './Button';
import { Icon } from './Icon';
import { isNarrow } from './largeText';
import { TextBox } from './TextField';

const MAX_QUERY_LENGTH = 100;

interface Props {
  label: string;
  value: string;
  onChange(text: string): void;
  onFocus?(): void;
}

export const SearchField = memo(function SearchField(props: Props) {
  const input = useRef<TextInput>(null);
  return (
    <View style={styles.frame}>
      <TextBox
        {...props}
        ref={input}
        role="searchbox"
        placeholder={isNarrow() ? t('common.search') : props.label}
        maxLength={MAX_QUERY_LENGTH}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={[styles.input, !!props.value && styles.besideClear]}
      />
      <View style={styles.lens}>
        <Icon name="search" />
      </View>
      {!!props.value && (
        <RoundButton
          look="plain"
          icon="close"
          label={t('common.clearSearch')}
          onPress={() => {
            props.onChange('');
            input.current?.focus();
          }}
          style={styles.clear}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  input: {
    minHeight: Size.target,
    paddingLeft: Size.target - Space.xs,
    borderWidth: 1,
    borderRadius: Radius.card,
  },
  besideClear: { paddingRight: Size.target },
  lens: { position: 'absolute', left: Space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
