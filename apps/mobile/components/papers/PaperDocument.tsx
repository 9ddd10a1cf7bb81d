import type { Paper } from '@docvault/protocol';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Text, Touchable } from '~/components/common';
import { Thumbnail } from '~/components/drive/Thumbnail';
import { useServices } from '~/hooks/papers/usePapers';
import { t } from '~/services/i18n';
import { formatDate } from '~/utils/format';
import { paperIcons } from '~/utils/paperLooks';

/** The first page beside the fields, so that one can be checked against the other. */
export function PaperDocument({ paper }: { paper: Paper }): ReactElement {
  const { fileId: id, fileName: name, sha256, mime } = paper;
  const service = useServices().find(({ slug }) => slug === paper.slug);
  const facts = [
    ['type', t(`papers.types.${paper.type}`)],
    // Without a title, the issuer is the heading.
    ['issuer', paper.title && paper.issuer],
    ['issuedOn', paper.issuedOn && formatDate(paper.issuedOn)],
    ['expiresOn', paper.expiresOn && formatDate(paper.expiresOn)],
    ['source', service?.name ?? paper.slug],
    ['createdAt', formatDate(paper.createdAt)],
  ] as const;
  return (
    <Card>
      <View className="flex-row items-start gap-4">
        <Touchable onPress={() => router.push(`/files/${id}`)} className="w-[55%] gap-2">
          <Thumbnail
            file={{ id, name, sha256, mime }}
            icon={paperIcons[paper.type]}
            tone="accent"
            size="large"
            className="aspect-[5/7] w-full rounded-lg"
          />
          <Text variant="label" tone="accent" className="text-center">
            {t('papers.openFile')}
          </Text>
        </Touchable>
        <View className="flex-1 gap-3">
          {facts.map(([field, value]) =>
            value ? (
              <View key={field}>
                <Text variant="caption" tone="muted">
                  {t(`papers.fields.${field}`)}
                </Text>
                <Text variant="label">{value}</Text>
              </View>
            ) : null
          )}
        </View>
      </View>
      <View className="border-t border-hairline pt-3">
        <Text variant="small" tone="muted">
          {name}
        </Text>
      </View>
    </Card>
  );
}
