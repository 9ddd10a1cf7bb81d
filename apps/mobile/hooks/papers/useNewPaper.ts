import type { LocalFile } from '@docvault/core/drive';
import type { Draft } from '@docvault/core/papers';
import { Failure, hasCode } from '@docvault/protocol';
import { useState } from 'react';

import { useAccount } from '../account/useAccount';
import { useAction, type Action } from '../common/useAction';

import { t } from '~/services/i18n';
import { paperDraftsOf } from '~/services/papers';
import { goBack } from '~/utils/navigation';

type Fields = Pick<Draft, 'type' | 'expiresOn'>;

interface NewPaper {
  file: LocalFile | undefined;
  cameraDenied: boolean;
  pick(picker: () => Promise<LocalFile[]>): Promise<void>;
  clearFile(): void;
  fields: Fields;
  change(fields: Partial<Fields>): void;
  save: Action<[]>;
}

export function useNewPaper(): NewPaper {
  const paperDrafts = paperDraftsOf(useAccount());
  const [file, setFile] = useState<LocalFile>();
  const [cameraDenied, setCameraDenied] = useState(false);
  const [fields, setFields] = useState<Fields>({ expiresOn: null });

  const save = useAction(
    async () => {
      if (!file) throw new Failure('paperNeedsFile');
      await paperDrafts.add(file, fields, t('common.areas.papers'));
      goBack();
    },
    { inline: true }
  );

  const pick = useAction(async (picker: () => Promise<LocalFile[]>) => {
    try {
      const [picked] = await picker();
      setFile(picked);
      setCameraDenied(false);
      save.clearError();
    } catch (error) {
      if (!hasCode(error, 'cameraDenied')) throw error;
      setCameraDenied(true);
    }
  });

  return {
    file,
    cameraDenied,
    pick: pick.run,
    clearFile: () => setFile(undefined),
    fields,
    change: (change) => setFields({ ...fields, ...change }),
    save,
  };
}
