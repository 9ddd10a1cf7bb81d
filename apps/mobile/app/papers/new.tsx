import type { ReactElement } from 'react';
import { Image, View } from 'react-native';

import {
  DateField,
  FormScreen,
  IconTile,
  RoundButton,
  Row,
  Text,
  Touchable,
} from '~/components/common';
import { AccessNotice } from '~/components/drive/AccessNotice';
import { TypeField } from '~/components/papers/TypeField';
import { useNewPaper } from '~/hooks/papers/useNewPaper';
import { pickFiles, takePhoto } from '~/services/files/pickers';
import { t } from '~/services/i18n';

const SOURCES = [
  { name: 'photo', icon: 'device-camera', picker: takePhoto },
  { name: 'file', icon: 'file', picker: () => pickFiles({ multiple: false }) },
] as const;

export default function NewPaperScreen(): ReactElement {
  const { file, cameraDenied, pick, clearFile, fields, change, save } = useNewPaper();
  return (
    <FormScreen
      title={t('papers.add.title')}
      subtitle={t('papers.add.subtitle')}
      dirty={file !== undefined}
      error={save.message}
      submit={{ label: t('common.save'), busy: save.busy, onPress: save.run }}>
      {file ? (
        <Row
          icon="file"
          leading={
            file.mime.startsWith('image/') ? (
              <Image aria-hidden source={{ uri: file.uri }} className="size-11 rounded-lg" />
            ) : undefined
          }
          title={file.name}
          action={<RoundButton icon="x" label={t('papers.add.remove')} onPress={clearFile} />}
        />
      ) : (
        <View className="flex-row gap-2">
          {SOURCES.map(({ name, icon, picker }) => (
            <Touchable
              key={name}
              onPress={() => pick(picker)}
              className="flex-1 items-center gap-2 rounded-card bg-card px-3 py-5">
              <IconTile name={icon} />
              <Text variant="label" className="text-center">
                {t(`papers.add.${name}`)}
              </Text>
            </Touchable>
          ))}
        </View>
      )}
      {cameraDenied && <AccessNotice kind="camera" />}
      <TypeField
        value={fields.type}
        onChange={(type) => change({ type })}
        hint={t('papers.add.readHint')}
      />
      <DateField
        label={t('papers.fields.expiresOn')}
        hint={t('papers.add.expiryHint')}
        value={fields.expiresOn}
        onChange={(expiresOn) => change({ expiresOn })}
      />
    </FormScreen>
  );
}
