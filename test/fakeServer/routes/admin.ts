import type { Member } from '@/utils/admin/memberText';

import { buildAdminSummary, buildMember, buildMemberEntry } from '../../fixtures/admin';
import type { FakeServerCore } from '../core';
import { slicePage } from '../paging';

/** Every pool shares one summary and one list of members. */
export function installAdminRoutes(server: FakeServerCore) {
  const summary = buildAdminSummary();
  const members: Member[] = [];

  function addMember(name: string, fields: Partial<Member> = {}): Member {
    const member = buildMember(name, fields);
    members.push(member);
    return member;
  }

  function updateMember(userId: string | undefined, fields: Partial<Member>) {
    Object.assign(
      members.find(({ id }) => id === userId)!,
      fields,
    );
  }

  function updateEntry(entryId: string | undefined, fields: object) {
    const entries = members.flatMap((member) => member.entries);
    return Object.assign(
      entries.find(({ id }) => id === entryId)!,
      fields,
    );
  }

  server.on('get', '/pools/{poolId}/admin', () => summary);
  server.on('get', '/pools/{poolId}/members', ({ query }) => {
    const matches = members.filter(
      ({ name, status }) =>
        (status !== 'active') === query.isRemoved && name.includes(query.search as string),
    );
    return slicePage(matches, query);
  });
  server.on('delete', '/pools/{poolId}/members/{userId}', ({ path }) =>
    updateMember(path.userId, { status: 'removed' }),
  );
  server.on('post', '/pools/{poolId}/members/{userId}/restore', ({ path }) =>
    updateMember(path.userId, { status: 'active' }),
  );
  server.on('delete', '/entries/{entryId}', ({ path }) =>
    updateEntry(path.entryId, { isRemoved: true }),
  );
  server.on('post', '/pools/{poolId}/entries/{entryId}/restore', ({ path }) =>
    updateEntry(path.entryId, { isRemoved: false }),
  );
  server.on('post', '/entries/{entryId}/mark-eliminated', ({ path }) =>
    updateEntry(path.entryId, { eliminatedWeek: 1, isMarkedEliminated: true }),
  );
  server.on('post', '/entries/{entryId}/mark-active', ({ path }) =>
    updateEntry(path.entryId, { eliminatedWeek: null, isMarkedEliminated: false }),
  );
  server.on('post', '/pools/{poolId}/managed-entries', ({ body: { name } }) => {
    const entry = buildMemberEntry(name, { isManaged: true });
    addMember(name, { id: entry.id, hasAccount: false, entries: [entry] });
    return entry;
  });
  server.on('put', '/entries/{entryId}/owner', ({ path, body }) => {
    const [holder] = members.splice(
      members.findIndex(({ id }) => id === path.entryId),
      1,
    );
    const owner = members.find(({ id }) => id === body.userId)!;
    owner.entries.push({ ...holder!.entries[0]!, isManaged: false });
  });

  return { summary, addMember };
}
