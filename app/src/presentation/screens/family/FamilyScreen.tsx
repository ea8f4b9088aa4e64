import {
  type FamilyMember,
  MAX_FAMILY_MEMBERS,
} from '@featherline/contract/familyMembers';
import { formatDate } from '@featherline/contract/formatting/dates';
import { formatFullName } from '@featherline/contract/formatting/text';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { labelsByRelation } from '../../../domain/family';
import { Avatar } from '../../components/common/Avatar';
import { Button } from '../../components/common/Button';
import { RowGroup } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { ListRow } from '../../components/common/ListRow';
import { QueryBoundary } from '../../components/common/QueryBoundary';
import { Caption } from '../../components/common/Text';
import { Screen } from '../../components/layout/Screen';
import { useFamilyMembers } from '../../hooks/useFamily';
import type { StackScreenProps } from '../../navigation/routes';

function describeFamilyMember({ relation, birthday }: FamilyMember): string {
  return birthday
    ? `${labelsByRelation[relation]} · born ${formatDate(birthday, 'withYear')}`
    : labelsByRelation[relation];
}

export function FamilyScreen({
  navigation,
}: StackScreenProps<'Family'>): React.JSX.Element {
  const familyQuery = useFamilyMembers();
  const isFull = (familyQuery.data?.length ?? 0) >= MAX_FAMILY_MEMBERS;

  return (
    <Screen
      title="Family"
      subtitle="Book for them from your account. Their visits earn you points."
      isRefreshable
      footer={
        <>
          {isFull && (
            <Caption align="center">
              An account can have up to {MAX_FAMILY_MEMBERS} family members.
            </Caption>
          )}
          <Button
            label="Add a family member"
            icon={Plus}
            disabled={isFull}
            requiresConnection
            onPress={() => navigation.navigate('FamilyMemberForm', {})}
          />
        </>
      }
    >
      <QueryBoundary query={familyQuery} skeletonHeights={[72, 72]}>
        {familyMembers =>
          familyMembers.length === 0 ? (
            <EmptyState
              icon={Users}
              title="Just you so far"
              message="Add a child, partner or parent. They don’t need their own sign-in."
            />
          ) : (
            <RowGroup>
              {familyMembers.map(familyMember => (
                <ListRow
                  key={familyMember.id}
                  leading={<Avatar name={formatFullName(familyMember)} />}
                  title={formatFullName(familyMember)}
                  subtitle={describeFamilyMember(familyMember)}
                  onPress={() =>
                    navigation.navigate('FamilyMemberForm', { familyMember })
                  }
                />
              ))}
            </RowGroup>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
