import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { AboveKeyboard, Button, Input, Text } from '~/components/common';
import { radii } from '~/constants/theme';
import { useAction } from '~/hooks/common/useAction';
import { t } from '~/services/i18n';
import type { Question } from '~/stores/overlays';

function QuestionForm({ question }: { question: Question }): ReactElement {
  const field = 'onSubmit' in question ? question : undefined;
  const [text, setText] = useState(field?.initialValue ?? '');
  // Held only until the field has taken it, or the caret could not be moved.
  const [selectedLength, setSelectedLength] = useState(field?.selectedLength ?? text.length);
  const submit = useAction(
    async () => {
      await field?.onSubmit(text);
      question.answer(true);
    },
    { inline: true }
  );
  const blank = field !== undefined && text.trim() === '';
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <View role="dialog" aria-label={question.title} className="gap-4 p-6">
        <View className="gap-2">
          <Text variant="heading">{question.title}</Text>
          {question.message ? <Text tone="muted">{question.message}</Text> : null}
        </View>
        {field && (
          <Input
            autoFocus
            selection={selectedLength > 0 ? { start: 0, end: selectedLength } : undefined}
            onSelectionChange={({ nativeEvent: { selection } }) =>
              selection.start === 0 && selection.end === selectedLength && setSelectedLength(0)
            }
            onPressIn={() => setSelectedLength(0)}
            label={field.label}
            value={text}
            onChangeText={(typed) => {
              setSelectedLength(0);
              setText(typed);
            }}
            onSubmitEditing={() => blank || submit.run()}
            error={submit.message}
          />
        )}
        <View className="mt-2 gap-2">
          <Button
            label={question.confirmLabel}
            variant={question.destructive ? 'danger' : 'primary'}
            busy={submit.busy}
            disabled={blank}
            onPress={submit.run}
          />
          <Button
            label={t('common.cancel')}
            variant="secondary"
            onPress={() => question.answer(false)}
          />
        </View>
      </View>
    </ScrollView>
  );
}

export function QuestionDialog({ question }: { question: Question }): ReactElement {
  return (
    <Portal>
      <AboveKeyboard>
        <View className="flex-1">
          <Dialog
            visible
            // A stray touch must not throw typed text away.
            dismissable={!('onSubmit' in question)}
            dismissableBackButton
            onDismiss={() => question.answer(false)}
            style={{ borderRadius: radii.control, maxHeight: '90%' }}>
            <View style={{ marginTop: 0, flexShrink: 1 }}>
              <QuestionForm key={question.title} question={question} />
            </View>
          </Dialog>
        </View>
      </AboveKeyboard>
    </Portal>
  );
}
