// A second service worker, which leads from the server's bare address to the app with no connection.
self.addEventListener("fetch", (event) => {
  const { pathname } = new URL(event.request.url);
  if (pathname === "/" || pathname === "/app") event.respondWith(Response.redirect("/app/"));
});
