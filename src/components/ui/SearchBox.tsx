import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Input } from './Input';
import { RoundButton } from './RoundButton';

interface SearchBoxProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  testID?: string;
}

const styles = StyleSheet.create({ clearButton: { marginRight: -14 } });

export const SearchBox = ({ label, ...props }: SearchBoxProps) => {
  const { t } = useTranslation();
  return (
    <Input
      aria-label={label}
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search" size={18} tone="muted" />}
      trailing={
        props.value !== '' && (
          <RoundButton
            icon="close-circle"
            label={t('common.clearSearch')}
            tone="muted"
            style={styles.clearButton}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
};
