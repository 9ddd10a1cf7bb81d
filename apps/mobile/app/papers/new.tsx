import { limits } from '@docvault/protocol';
import type { ReactElement } from 'react';
import { Image, View } from 'react-native';

import {
  DateField,
  FormScreen,
  IconTile,
  Input,
  RoundButton,
  Row,
  Text,
  Touchable,
} from '~/components/common';
import { AccessNotice } from '~/components/drive/AccessNotice';
import { TypeField } from '~/components/papers/TypeField';
import { useNewPaper } from '~/hooks/papers/useNewPaper';
import { pickFiles, pickPhotos, takePhoto } from '~/services/files/pickers';
import { t } from '~/services/i18n';

const SOURCES = [
  { name: 'photo', icon: 'device-camera', picker: takePhoto },
  { name: 'gallery', icon: 'image', picker: pickPhotos },
  { name: 'file', icon: 'file', picker: pickFiles },
] as const;

export default function NewPaperScreen(): ReactElement {
  const { files, takesMore, cameraDenied, pick, remove, fields, change, save } = useNewPaper();
  return (
    <FormScreen
      title={t('papers.add.title')}
      subtitle={t('papers.add.subtitle')}
      dirty={files.length > 0 || Boolean(fields.title)}
      error={save.message}
      submit={{ label: t('common.save'), busy: save.busy, onPress: save.run }}>
      {files.map((file, index) => (
        <Row
          key={index}
          icon="file"
          leading={
            file.mime.startsWith('image/') ? (
              <Image aria-hidden source={{ uri: file.uri }} className="size-11 rounded-lg" />
            ) : undefined
          }
          title={file.name}
          subtitle={files.length > 1 ? t('papers.add.page', { number: index + 1 }) : undefined}
          action={
            <RoundButton icon="x" label={t('papers.add.remove')} onPress={() => remove(file)} />
          }
        />
      ))}
      {takesMore && files.length > 0 && (
        <Text variant="small" tone="muted">
          {t('papers.add.morePages')}
        </Text>
      )}
      {takesMore && (
        <View className="flex-row gap-2">
          {SOURCES.map(({ name, icon, picker }) => (
            <Touchable
              key={name}
              onPress={() => pick(picker)}
              className="flex-1 items-center gap-2 rounded-card bg-card px-2 py-4">
              <IconTile name={icon} />
              <Text variant="label" className="text-center">
                {t(`papers.add.${name}`)}
              </Text>
            </Touchable>
          ))}
        </View>
      )}
      {cameraDenied && <AccessNotice kind="camera" />}
      <Input
        icon="tag"
        label={t('papers.fields.title')}
        hint={t('papers.add.titleHint')}
        maxLength={limits.nameCharacters}
        value={fields.title ?? ''}
        onChangeText={(title) => change({ title })}
      />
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
