import type { ClientDetails } from '@featherline/contract/clients';
import { formatDate } from '@featherline/contract/formatting/dates';
import {
  formatCount,
  formatNumber,
} from '@featherline/contract/formatting/text';
import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Gift from 'lucide-react-native/icons/gift';
import { labelsByRelation } from '../../../../domain/family';
import { Badge } from '../../common/Badge';
import { Button } from '../../common/Button';
import { RowGroup } from '../../common/Card';
import { Column, Row } from '../../common/Flex';
import { ListRow } from '../../common/ListRow';
import { Notice } from '../../common/Notice';
import { Section } from '../../common/Section';
import { SummaryCard } from '../../common/SummaryCard';
import { Caption } from '../../common/Text';
import { CallButton } from '../../studio/CallButton';
import { PersonRecords } from './PersonRecords';

export function ClientOverview({
  client,
}: {
  client: ClientDetails;
}): React.JSX.Element {
  const navigation = useNavigation();
  const clientId = client.id;

  return (
    <>
      <Row wrap gap="sm">
        <Button
          label="Book a visit"
          icon={CalendarPlus}
          isCompact
          grow
          requiresConnection
          onPress={() => navigation.navigate('StaffBookPerson', { clientId })}
        />
        <CallButton phoneNumber={client.phone} />
      </Row>
      {!client.claimed && (
        <Notice
          title="Hasn’t signed in yet"
          message="If they sign up with other details, merge this record into their account."
        >
          <Row wrap gap="sm">
            <Button
              label="Edit details"
              variant="inverse"
              isCompact
              grow
              onPress={() => navigation.navigate('ClientForm', { client })}
            />
            <Button
              label="Merge record"
              variant="inverse"
              isCompact
              grow
              onPress={() => navigation.navigate('MergeClient', { client })}
            />
          </Row>
        </Notice>
      )}
      <Column gap="sm">
        <Row gap="sm">
          <SummaryCard
            value={formatNumber(client.completedCount)}
            label="Visits"
          />
          <SummaryCard
            value={formatNumber(client.lateCancellationCount)}
            label="Late cancels"
          />
          <SummaryCard
            value={formatNumber(client.noShowCount)}
            label="No-shows"
          />
        </Row>
        <RowGroup>
          <ListRow
            icon={Gift}
            title={formatCount(client.points, 'point')}
            subtitle={`${client.tier} · Redeem or adjust`}
            onPress={() => navigation.navigate('ClientPoints', { clientId })}
          />
        </RowGroup>
      </Column>
      {client.persons.map(person => (
        <Section
          key={person.id}
          title={person.relation ? person.name : 'Records'}
          action={
            person.relation && (
              <Badge label={labelsByRelation[person.relation]} />
            )
          }
        >
          {person.birthday && (
            <Caption>Born {formatDate(person.birthday, 'withYear')}</Caption>
          )}
          <PersonRecords clientId={clientId} person={person} />
        </Section>
      ))}
    </>
  );
}
