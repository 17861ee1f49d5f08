// Fails every request to an origin for which a cache named "blocked:<origin>" exists. The state is
// kept in a cache name because the browser stops an idle worker. See src/phone/offlineMode.ts.
self.addEventListener("install", () => self.skipWaiting());
self.addEventListener("activate", (event) => event.waitUntil(self.clients.claim()));

self.addEventListener("fetch", (event) => {
  const url = new URL(event.request.url);
  if (url.origin === self.location.origin || url.searchParams.has("panel")) return;
  event.respondWith(
    self.caches
      .has(`blocked:${url.origin}`)
      .then((isBlocked) => (isBlocked ? Response.error() : fetch(event.request))),
  );
});
