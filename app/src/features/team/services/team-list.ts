import { normalizeText, type Member, type WithId } from '@tafaddal/domain';

/** An invitation's `name` is its address. */
export type NamedMember = WithId<Member> & { name: string };

export type TeamListItem =
  | { type: 'heading'; id: 'members' | 'invitations'; total: number }
  | { type: 'member'; id: string; member: NamedMember };

function createSection(id: 'members' | 'invitations', members: NamedMember[]): TeamListItem[] {
  if (members.length === 0) return [];
  const rows = members.map((member): TeamListItem => ({ type: 'member', id: member.id, member }));
  return [{ type: 'heading', id, total: members.length }, ...rows];
}

/** The newest invitations first, then the owner, then the employees in the order of `members`. */
export function createTeamList(
  members: WithId<Member>[],
  staffNames: ReadonlyMap<string, string>,
  searchText: string,
): TeamListItem[] {
  const searchWords = normalizeText(searchText).split(' ');
  const matches = members
    .map((member) => ({ ...member, name: staffNames.get(member.id) || member.invitedEmail }))
    .filter(({ name, invitedEmail }) => {
      const text = normalizeText(`${name} ${invitedEmail}`);
      return searchWords.every((word) => text.includes(word));
    });
  const invitations = matches.filter(({ status }) => status === 'invited').reverse();
  const activeMembers = matches
    .filter(({ status }) => status === 'active')
    .sort((first, second) => Number(second.role === 'owner') - Number(first.role === 'owner'));
  return [...createSection('invitations', invitations), ...createSection('members', activeMembers)];
}
