import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/common/FormTextField';
import { IconButton } from '../../../components/common/IconButton';

export function PasswordField({ name = 'password', isNew = false, ...fieldProps }) {
  const { t } = useTranslation('auth');
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      name={name}
      label={t(`fields.${name}`)}
      hint={isNew ? t('fields.passwordHint') : undefined}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'fields.hidePassword' : 'fields.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
