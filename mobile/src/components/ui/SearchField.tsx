import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { colors } from '@/constants/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="min-h-12 flex-row items-center gap-2 rounded-control bg-well pl-3">
      <Icon glyph={Search} color="quiet" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.quiet}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        maxLength={100}
        className="min-h-12 min-w-0 flex-1 font-regular text-body text-ink web:outline-none"
      />
      {value ? <IconButton glyph={X} color="quiet" label={t('clear')} onPress={() => onChange('')} /> : null}
    </View>
  );
}
