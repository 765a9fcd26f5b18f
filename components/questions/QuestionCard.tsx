import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Card, IconButton, Text } from '@/components/ui';
import type { Tint } from '@/constants/palette';
import { useDeviceServices } from '@/lib/deviceServices';
import { reportError } from '@/lib/errors';
import { useTranslation } from '@/lib/i18n';
import { useRestoreSkippedQuestions, useSkipQuestion } from '@/lib/queries/questions';
import { showToast } from '@/lib/stores/toast';
import type { QuestionRead } from '@/services/api';

type QuestionCardProps = {
  personId: string;
  question: QuestionRead;
  /** The small heading above the question. */
  label: string;
  tint?: Tint;
};

export function QuestionCard({ personId, question, label, tint }: QuestionCardProps): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useDeviceServices();
  const skipMutation = useSkipQuestion();
  const restoreMutation = useRestoreSkippedQuestions();
  const questionRef = { personId, questionId: question.id };

  function openStoryEditor(): void {
    router.push({ pathname: '/story/new', params: { ...questionRef, title: question.text } });
  }

  function showUndoToast(): void {
    showToast({
      message: t('questions.skipped'),
      tone: 'info',
      action: { label: t('common.undo'), onPress: () => restoreMutation.mutate(questionRef) },
    });
  }

  async function shareQuestion(): Promise<void> {
    try {
      await sharing.shareText(t('questions.shareMessage', { question: question.text }));
    } catch (error) {
      reportError(error);
    }
  }

  return (
    <Card tint={tint}>
      <View className="flex-row items-center gap-2">
        <Text variant="label" numberOfLines={2} className="flex-1">
          {label}
        </Text>
        <IconButton
          icon="share-outline"
          label={t('questions.share')}
          variant="plain"
          color="primary"
          onPress={() => void shareQuestion()}
          className="-my-3 -mr-2.5"
        />
      </View>
      <Text variant="section" className="mt-2">
        {question.text}
      </Text>
      <View className="mt-3 flex-row flex-wrap items-center gap-1">
        <Button label={t('questions.turnIntoStory')} size="small" onPress={openStoryEditor} />
        <Button
          label={t('common.skip')}
          variant="text"
          size="small"
          isDisabled={skipMutation.isPending}
          onPress={() => skipMutation.mutate(questionRef, { onSuccess: showUndoToast })}
        />
      </View>
    </Card>
  );
}
