import { useAction } from '~/hooks/common/useAction';
import { copySecret, copyText, SECRET_SECONDS } from '~/services/clipboard';
import { t } from '~/services/i18n';

export function useCopy(): Record<'password' | 'username', (text: string) => Promise<void>> {
  const success = t('vault.copied.password', { seconds: SECRET_SECONDS });
  return {
    password: useAction(copySecret, { success }).run,
    username: useAction(copyText, { success: t('vault.copied.username') }).run,
  };
}
