import sortBy from 'lodash/sortBy';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSession} from '../../account/session/sessionHooks';
import {Avatar, Button, Chip, GroupedList, ListRow, ListSkeleton, QueryState, Screen} from '../../components';
import {getDisplayNameInitials, normalizeSearchText} from '../../utilities/text';
import {useMembers} from './memberQueries';
import {MemberSheet} from './MemberSheet';

function MemberRow({member, isCurrentUser, onPress}) {
  const {t} = useTranslation('clinic');
  const isPending = member.state === 'pending';
  return (
    <ListRow
      leading={<Avatar initials={getDisplayNameInitials(member.displayName)} />}
      title={isCurrentUser ? t('members.currentUser', {name: member.displayName}) : member.displayName}
      subtitle={isPending ? member.email : `${t(`common:role.${member.role}`)} · ${member.email}`}
      subtitleLineCount={1}
      trailing={isPending && <Chip tone="warning" label={t('members.review')} />}
      onPress={onPress}
    />
  );
}

export function MembersScreen({navigation}) {
  const {t} = useTranslation('clinic');
  const session = useSession();
  const query = useMembers();
  const [selectedMember, setSelectedMember] = useState(null);

  function createSections(members) {
    const sortedMembers = sortBy(members, (member) => normalizeSearchText(member.displayName));
    return ['pending', 'active'].map((state) => ({
      key: state,
      title: t(`members.sections.${state}`),
      data: sortedMembers.filter((member) => member.state === state),
    }));
  }

  return (
    <Screen
      title={t('members.title')}
      subtitle={session.clinic?.name}
      footer={
        <Button
          icon="account-plus-outline"
          label={t('invite.title')}
          onPress={() => navigation.navigate('InviteMember')}
        />
      }>
      <QueryState query={query} skeleton={<ListSkeleton rowCount={4} />}>
        {(members) => (
          <GroupedList
            sections={createSections(members)}
            onRefresh={query.refetch}
            renderItem={({item}) => (
              <MemberRow
                member={item}
                isCurrentUser={item.id === session.member?.id}
                onPress={() => setSelectedMember(item)}
              />
            )}
          />
        )}
      </QueryState>
      {selectedMember && session.isAdmin && (
        <MemberSheet member={selectedMember} onClose={() => setSelectedMember(null)} />
      )}
    </Screen>
  );
}
