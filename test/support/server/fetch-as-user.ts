/** For a request or response that is not JSON, or whose raw form the test inspects. */
export async function fetchAsUser(user, path, { headers, ...init } = {}) {
  return user.fetch(new URL(path, user.baseUrl).href, {
    ...init,
    headers: { Authorization: `Bearer ${await user.getToken()}`, ...headers },
  });
}
