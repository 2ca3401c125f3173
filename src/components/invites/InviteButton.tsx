import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import type { Pool } from '@/services/api/models';

import { InviteSheet } from './InviteSheet';

export function InviteButton({ pool }: { pool: Pool }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Invite people" icon="person-add-outline" onPress={() => setIsOpen(true)} />
      <InviteSheet pool={pool} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
