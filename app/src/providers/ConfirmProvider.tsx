import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../components/ui/Button';
import { IconCircle } from '../components/ui/IconTile';
import { OverlaySheet } from '../components/ui/OverlaySheet';
import { Text } from '../components/ui/Text';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { ConfirmContext, type ConfirmRequest } from '../hooks/useConfirm';

interface PendingRequest extends ConfirmRequest {
  resolve(isConfirmed: boolean): void;
}

function ConfirmSheet({
  request,
  onAnswer,
}: {
  request: ConfirmRequest;
  onAnswer(isConfirmed: boolean): void;
}) {
  const { t } = useTranslation();
  const { icon, title, message, confirmLabel, cancelLabel, isDestructive } = request;
  useAnnouncement(title);
  return (
    <OverlaySheet
      onClose={() => onAnswer(false)}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => onAnswer(true)}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={() => onAnswer(false)}
          />
        </>
      }
    >
      <View className="items-center gap-2 pt-3">
        <IconCircle icon={icon} tone={isDestructive ? 'danger' : 'primary'} size={64} />
        <Text role="heading" variant="section" className="mt-1 text-center">
          {title}
        </Text>
        <Text color="textSecondary" className="text-center">
          {message}
        </Text>
      </View>
    </OverlaySheet>
  );
}

/** Shows the questions of useConfirm one at a time, in the order asked. */
export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [requests, setRequests] = useState<PendingRequest[]>([]);
  const confirm = useCallback(
    (request: ConfirmRequest) =>
      new Promise<boolean>((resolve) => setRequests((queue) => [...queue, { ...request, resolve }])),
    [],
  );
  const currentRequest = requests[0];

  function answerRequest(isConfirmed: boolean) {
    setRequests((queue) => queue.filter((request) => request !== currentRequest));
    currentRequest?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      <View aria-hidden={currentRequest !== undefined} collapsable={false} className="flex-1">
        {children}
      </View>
      {currentRequest && <ConfirmSheet request={currentRequest} onAnswer={answerRequest} />}
    </ConfirmContext>
  );
}
