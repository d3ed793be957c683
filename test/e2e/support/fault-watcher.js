/**
 * Returns an array that collects the page errors, console errors and external
 * requests of `context`. External HTTP requests are also aborted.
 */
export async function watchForFaults(context, baseURL) {
  const faults = [];

  function isExternal(url) {
    const { host } = new URL(url);
    // data: and blob: URLs have no host.
    return host !== '' && host !== new URL(baseURL).host;
  }

  function checkRequest(request) {
    if (isExternal(request.url())) {
      faults.push(`External request: ${request.url()}`);
    }
  }

  context.on('request', checkRequest);
  context.on('page', page => page.on('websocket', checkRequest));
  context.on('weberror', webError => {
    const { stack, message } = webError.error();
    faults.push(`Page error: ${stack || message}`);
  });
  context.on('console', message => {
    if (message.type() === 'error') {
      faults.push(`Console error: ${message.text()}`);
    }
  });
  await context.route(isExternal, route => route.abort());

  return faults;
}
