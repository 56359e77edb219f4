import { observer } from 'mobx-react-lite';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Button, ButtonPair } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ConfirmButton } from '../../../components/ConfirmButton';
import { Type } from '../../../components/Type';
import type { Feedback, FeedbackStatus } from '../../../domain/feedback';
import { MAX_ATTEMPTS, isDeletable } from '../../../domain/outbox';
import { dotted } from '../../../domain/text';
import { useInstantLabel } from '../../../hooks/useInstantLabel';
import { useOutbox, usePhone } from '../../../hooks/useStores';
import { space } from '../../../theme';

const BADGES: Record<FeedbackStatus, ComponentProps<typeof Badge>> = {
  queued: { tone: 'plain', icon: 'clock-outline', label: 'Queued' },
  sending: { tone: 'action', icon: 'send', label: 'Sending' },
  sent: { tone: 'good', icon: 'check', label: 'Sent' },
  failed: { tone: 'danger', icon: 'alert-outline', label: 'Failed' },
};

export const OutboxCard = observer(function OutboxCard({
  item,
}: {
  item: Feedback;
}): ReactNode {
  const { id, status, topic, rating } = item;
  const outbox = useOutbox();
  const { online } = usePhone();
  const written = useInstantLabel(item.createdAt);
  const when = useInstantLabel(item.sentAt ?? item.nextAttemptAt ?? 0);
  const progress = {
    queued:
      online && item.nextAttemptAt
        ? `It didn’t get through. Next try ${when}.`
        : 'It will send when you’re online.',
    sending: 'On its way to the organisers.',
    sent: `Delivered ${when}.`,
    failed: `It didn’t get through in ${MAX_ATTEMPTS} tries.`,
  }[status];
  return (
    <View style={styles.spaced}>
      <Card>
        <View style={styles.head}>
          <Badge {...BADGES[status]} />
          <Type variant="strong">
            About {item.exhibitorName ?? `the ${topic}`}
          </Type>
          <Type variant="secondary">
            {dotted(
              `Written ${written}`,
              rating !== null && `Rated ${rating} of 5`,
              item.name,
              item.contact,
            )}
          </Type>
        </View>
        <Type selectable>{item.message}</Type>
        <Type variant="secondary">{progress}</Type>
        {isDeletable(item) && (
          <ButtonPair key={id}>
            <ConfirmButton
              icon="trash-can-outline"
              label="Delete"
              question="Delete this feedback?"
              consequence="Headland will stop trying to send it."
              answer="Delete it"
              onPress={() => outbox.remove(id)}
            />
            {status === 'failed' && (
              <Button
                kind="main"
                icon="refresh"
                label="Retry"
                onPress={() => outbox.retry(id)}
              />
            )}
          </ButtonPair>
        )}
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  spaced: { paddingBottom: space.md },
  head: { gap: space.xs },
});
