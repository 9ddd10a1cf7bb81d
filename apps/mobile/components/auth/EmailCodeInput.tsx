import type { ComponentProps, ReactElement } from 'react';

import { oneTimeCode } from './SecondFactorInput';
import { t } from '../../services/i18n';
import { Input } from '../common';

export function EmailCodeInput(props: Omit<ComponentProps<typeof Input>, 'label'>): ReactElement {
  return <Input autoFocus {...oneTimeCode} {...props} label={t('auth.code.label')} icon="number" />;
}
