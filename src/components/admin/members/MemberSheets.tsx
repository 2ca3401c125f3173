import { useState } from 'react';

import { EntryNameSheet } from '@/components/entries/EntryNameSheet';
import { useRenameEntry } from '@/hooks/entries/useRenameEntry';
import type { Pool } from '@/services/api/models';
import type { MemberAction } from '@/utils/admin/memberActions';
import type { Member } from '@/utils/admin/memberText';

import { EntrySheet } from './EntrySheet';
import { MemberActionSheet } from './MemberActionSheet';
import { MemberSheet } from './MemberSheet';
import { AssignEntrySheet } from '../proxy/AssignEntrySheet';

type MemberSheetsProps = {
  pool: Pool;
  member: Member;
  onDone: (action: MemberAction) => void;
  onClose: () => void;
};

/** Shows one sheet at a time: the member, one of their entries, then the chosen action. */
export function MemberSheets({ pool, member, onDone, onClose }: MemberSheetsProps) {
  const renameEntry = useRenameEntry(pool.id);
  // An entry without an account has no membership to manage.
  const [entry, setEntry] = useState(member.hasAccount ? undefined : member.entries[0]);
  const [action, setAction] = useState<MemberAction>();
  const [isRenaming, setIsRenaming] = useState(false);
  const [isAssigning, setIsAssigning] = useState(false);

  if (action) {
    return <MemberActionSheet pool={pool} action={action} onDone={onDone} onClose={onClose} />;
  }
  if (!entry) {
    return (
      <MemberSheet
        member={member}
        onSelectEntry={setEntry}
        onSelectAction={setAction}
        onClose={onClose}
      />
    );
  }
  if (isAssigning) return <AssignEntrySheet pool={pool} entry={entry} onClose={onClose} />;
  if (isRenaming) {
    return (
      <EntryNameSheet
        title="Rename entry"
        subtitle="Everyone sees this name, and the change goes in the Activity log."
        submitLabel="Save"
        initialName={entry.name}
        onSubmit={(name) => renameEntry.mutateAsync({ entryId: entry.id, name })}
        onClose={onClose}
      />
    );
  }
  return (
    <EntrySheet
      pool={pool}
      entry={entry}
      onAssign={() => setIsAssigning(true)}
      onRename={() => setIsRenaming(true)}
      onSelectAction={setAction}
      onClose={onClose}
    />
  );
}
