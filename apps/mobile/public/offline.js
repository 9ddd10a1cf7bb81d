/* global self, caches, Response */
// A service worker. With no network it answers from the copy that `offlinePage.web.ts` has saved.
const { scope } = self.registration;

self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (!request.url.startsWith(scope)) return;
  const saved = async () =>
    (await caches.match(request.mode === 'navigate' ? scope : request.url, { ignoreVary: true })) ??
    Response.error();
  event.respondWith(fetch(request).catch(saved));
});
