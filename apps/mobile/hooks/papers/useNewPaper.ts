import type { LocalFile } from '@docvault/core/drive';
import { isPicture, type DraftFields } from '@docvault/core/papers';
import { Failure, hasCode } from '@docvault/protocol';
import { useState } from 'react';

import { useAccount } from '../account/useAccount';
import { useAction, type Action } from '../common/useAction';

import { t } from '~/services/i18n';
import { paperDraftsOf } from '~/services/papers';
import { goBack } from '~/utils/navigation';

interface NewPaper {
  /** One file, or the pictures of its pages. */
  files: LocalFile[];
  takesMore: boolean;
  cameraDenied: boolean;
  pick(picker: () => Promise<LocalFile[]>): Promise<void>;
  remove(file: LocalFile): void;
  fields: DraftFields;
  change(fields: Partial<DraftFields>): void;
  save: Action<[]>;
}

export function useNewPaper(): NewPaper {
  const paperDrafts = paperDraftsOf(useAccount());
  const [files, setFiles] = useState<LocalFile[]>([]);
  const [cameraDenied, setCameraDenied] = useState(false);
  const [fields, setFields] = useState<DraftFields>({ expiresOn: null });

  const save = useAction(
    async () => {
      const [first, second] = files;
      if (!first) throw new Failure('paperNeedsFile');
      const folderName = t('common.areas.papers');
      if (second) await paperDrafts.addPages(files, fields, folderName);
      else await paperDrafts.add(first, fields, folderName);
      goBack();
    },
    { inline: true }
  );

  const pick = useAction(async (picker: () => Promise<LocalFile[]>) => {
    try {
      const picked = await picker();
      setFiles((before) => [...before, ...picked]);
      setCameraDenied(false);
      save.clearError();
    } catch (error) {
      if (!hasCode(error, 'cameraDenied')) throw error;
      setCameraDenied(true);
    }
  });

  return {
    files,
    takesMore: files.every(isPicture),
    cameraDenied,
    pick: pick.run,
    remove(file) {
      setFiles(files.filter((each) => each !== file));
      save.clearError();
    },
    fields,
    change: (change) => setFields({ ...fields, ...change }),
    save,
  };
}
