import { getStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Button, FormScreen, TextField } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { parseInviteToken } from '@/utils/inviteLink';

export function PasteInviteScreen(): ReactElement {
  const { t } = useTranslation();
  const [link, setLink] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);

  function changeLink(text: string): void {
    setLink(text);
    setIsInvalid(false);
  }

  function openInvite(text: string): void {
    const token = parseInviteToken(text);
    if (token) {
      router.replace({ pathname: '/join/[token]', params: { token } });
    } else {
      setIsInvalid(true);
    }
  }

  async function pasteLink(): Promise<void> {
    const text = await getStringAsync();
    changeLink(text);
    openInvite(text);
  }

  return (
    <FormScreen
      title={t('sharing.join.pasteTitle')}
      submitLabel={t('common.continue')}
      onSubmit={() => openInvite(link)}
    >
      <TextField
        label={t('sharing.join.pasteLabel')}
        hint={t('sharing.join.pasteHint')}
        error={isInvalid ? t('sharing.join.pasteInvalid') : undefined}
        value={link}
        onChangeText={changeLink}
        onSubmitEditing={() => openInvite(link)}
        inputMode="url"
        returnKeyType="go"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button
        label={t('sharing.join.paste')}
        icon="clipboard-outline"
        variant="secondary"
        onPress={() => void pasteLink()}
      />
    </FormScreen>
  );
}
