import { buildThreadId } from '@engawa/core';
import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';

interface OpenChatButtonProps extends Pick<ComponentProps<typeof Button>, 'variant' | 'style'> {
  companyId: string;
  studentId: string;
}

export function OpenChatButton({ companyId, studentId, ...buttonProps }: OpenChatButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      {...buttonProps}
      icon="chatbubbles-outline"
      label={t('interests.openChat')}
      onPress={() => navigation.navigate('Chat', { threadId: buildThreadId(companyId, studentId) })}
    />
  );
}
