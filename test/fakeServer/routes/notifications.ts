import type { Schema } from '@/services/api/types';

import type { FakeServerCore } from '../core';
import { slicePage } from '../paging';

type Notification = Schema<'NotificationPublic'>;

export function installNotificationRoutes(server: FakeServerCore) {
  const notifications: Notification[] = [];

  /** Every user receives it. */
  function addNotification(fields: Partial<Notification> = {}): Notification {
    const notification: Notification = {
      id: String(notifications.length + 1),
      poolId: 'pool-1',
      poolFormat: 'pickem',
      kind: 'finalReminder',
      title: 'Office Pool',
      body: 'Week 1: 1 pick due. Next lock in 1 hour.',
      week: 1,
      inviteCode: null,
      createdAt: server.getNow().toISOString(),
      isRead: false,
      ...fields,
    };
    notifications.unshift(notification);
    return notification;
  }

  function markRead(items: Notification[]) {
    items.forEach((item) => (item.isRead = true));
  }

  server.on('put', '/me/devices', () => undefined);
  server.on('get', '/notifications', ({ query }) => ({
    ...slicePage(notifications, query),
    unreadCount: notifications.filter((item) => !item.isRead).length,
  }));
  server.on('post', '/notifications/read', () => markRead(notifications));
  server.on('post', '/notifications/{notificationId}/read', ({ path }) =>
    markRead(notifications.filter((item) => item.id === path.notificationId)),
  );

  return { addNotification };
}
