import type { ReactElement } from 'react';

import { useTranslation } from '@/lib/i18n';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

type SearchFieldProps = {
  /** The placeholder and the accessibility label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
  className?: string;
};

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      icon="close-circle"
      variant="plain"
      color="textMuted"
      label={t('ui.clearSearch')}
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <TextField
      {...props}
      isLabelHidden
      placeholder={props.label}
      role="searchbox"
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      leading={<Icon name="search-outline" color="textMuted" />}
      trailing={props.value ? clearButton : null}
    />
  );
}
