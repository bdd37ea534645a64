// expo-file-system over a map from address to bytes. Its transfers reach the real server.
export const disk = new Map<string, Buffer>();

export const Paths = { cache: { uri: 'file:///cache' } };

class Entry {
  uri: string;
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }
}

export class Directory extends Entry {
  exists = true;
  create() {}
  delete() {
    for (const uri of disk.keys()) if (uri.startsWith(this.uri)) disk.delete(uri);
  }
}

export class File extends Entry {
  static async downloadFileAsync(url, target, { headers }) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`response has status: ${response.status}`);
    disk.set(target.uri, Buffer.from(await response.arrayBuffer()));
    return target;
  }

  async upload(url, { httpMethod, headers }) {
    const response = await fetch(url, { method: httpMethod, headers, body: disk.get(this.uri) });
    return { status: response.status, body: await response.text() };
  }
}
