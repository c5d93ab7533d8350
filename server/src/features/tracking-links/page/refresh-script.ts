const REFRESH_INTERVAL_MS = 30_000;

/** Replaces the content in place. A reload would show the browser's error page on a lost connection. */
export const REFRESH_SCRIPT = `
async function refreshPage() {
  if (document.hidden || !document.querySelector('[data-is-live]')) return;
  const offlineNotice = document.querySelector('#offline');
  try {
    const response = await fetch(location.href);
    const nextPage = new DOMParser().parseFromString(await response.text(), 'text/html');
    const nextContent = nextPage.querySelector('#tracking');
    if (!nextContent) throw new Error('Unexpected response with status ' + response.status);
    const content = document.querySelector('#tracking');
    if (!content.isEqualNode(nextContent)) content.replaceWith(nextContent);
    document.title = nextPage.title;
    offlineNotice.hidden = true;
  } catch {
    offlineNotice.hidden = false;
  }
}
setInterval(refreshPage, ${REFRESH_INTERVAL_MS});
document.addEventListener('visibilitychange', refreshPage);
addEventListener('online', refreshPage);
`;
