/* global self */

// Runs in the service worker. A tap on a reminder focuses Upbow and tells it to show Today.
self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(
    self.clients.matchAll({ type: 'window' }).then(([client]) => {
      client?.postMessage('reminder-opened');
      return client ? client.focus() : self.clients.openWindow('/');
    }),
  );
});
