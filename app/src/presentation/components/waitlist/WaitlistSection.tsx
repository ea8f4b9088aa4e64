import { describeService } from '@featherline/contract/formatting/appointments';
import { formatDate } from '@featherline/contract/formatting/dates';
import type { WaitlistEntry } from '@featherline/contract/waitlist';
import { getBookingChoices } from '../../../domain/appointments';
import { useStartBooking } from '../../hooks/useBooking';
import { useLeaveWaitlist, useWaitlist } from '../../hooks/useWaitlist';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { DateTile } from '../common/DateTile';
import { Column, Row } from '../common/Flex';
import { Section } from '../common/Section';
import { Caption, Text } from '../common/Text';
import { ConfirmedButton } from '../sheets/ConfirmedButton';

function WaitlistCard({ entry }: { entry: WaitlistEntry }): React.JSX.Element {
  const startBooking = useStartBooking();
  const leaveWaitlist = useLeaveWaitlist();

  return (
    <Card>
      <Row>
        <DateTile date={entry.date} />
        <Column fill gap="xs">
          <Text variant="bodyBold">{describeService(entry)}</Text>
          <Caption>
            Waiting for a time with {entry.staffName ?? 'any artist'}
          </Caption>
        </Column>
      </Row>
      <Row wrap gap="sm">
        <Button
          label="See times"
          variant="secondary"
          isCompact
          grow
          requiresConnection
          onPress={() =>
            startBooking({ ...getBookingChoices(entry), date: entry.date })
          }
        />
        <ConfirmedButton
          label="Leave"
          isCompact
          grow
          confirmation={{
            title: 'Leave this waitlist?',
            message: `We’ll stop telling you about openings on ${formatDate(entry.date, 'long')}.`,
            confirmLabel: 'Leave waitlist',
            onConfirm: () => leaveWaitlist.mutateAsync(entry.id),
          }}
        />
      </Row>
    </Card>
  );
}

export function WaitlistSection(): React.ReactNode {
  const { data: entries = [] } = useWaitlist();
  return (
    entries.length > 0 && (
      <Section title="Waitlist">
        {entries.map(entry => (
          <WaitlistCard key={entry.id} entry={entry} />
        ))}
      </Section>
    )
  );
}
