/** A map whose entries are also kept in `sessionStorage`, so they survive a reload and belong to one tab. */
export class SessionMap extends Map<string, string> {
  constructor(private readonly keyPrefix = '') {
    super();
    for (const [key, value] of Object.entries<string>(sessionStorage)) {
      if (key.startsWith(keyPrefix)) super.set(key.slice(keyPrefix.length), value);
    }
  }

  override set(key: string, value: string): this {
    sessionStorage.setItem(this.keyPrefix + key, value);
    return super.set(key, value);
  }

  override delete(key: string): boolean {
    sessionStorage.removeItem(this.keyPrefix + key);
    return super.delete(key);
  }
}
