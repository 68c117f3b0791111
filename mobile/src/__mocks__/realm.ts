/** Realm's Node binary is not installed, so this emulates the calls that the cache adapter makes. */
import { files } from './@dr.pogodin/react-native-fs';

declare const module: { exports: unknown };

interface Entry {
  key: string;
  value: string;
}

const databasesByFile = new WeakMap<object, { key: string; entries: Map<string, Entry> }>();

class Realm {
  static UpdateMode = { Modified: 'modified' };

  private entries: Map<string, Entry>;
  private isInTransaction = false;

  constructor({ path, encryptionKey }: { path: string; encryptionKey: Uint8Array }) {
    if (encryptionKey.length !== 64) {
      throw new Error('Encryption key must be 64 bytes.');
    }
    const file = files.get(path) ?? { base64Content: '', mtime: new Date() };
    const database = databasesByFile.get(file) ?? { key: encryptionKey.join(), entries: new Map() };
    if (database.key !== encryptionKey.join()) {
      throw new Error('Realm file decryption failed');
    }
    files.set(path, file);
    databasesByFile.set(file, database);
    this.entries = database.entries;
  }

  static exists(path: string) {
    return files.has(path);
  }

  objectForPrimaryKey(_type: string, key: string) {
    return this.entries.get(key) ?? null;
  }

  write(transaction: () => void) {
    this.isInTransaction = true;
    transaction();
    this.isInTransaction = false;
  }

  create(_type: string, entry: Entry, updateMode?: string) {
    if (this.entries.has(entry.key) && !updateMode) {
      throw new Error(`Duplicate primary key ${entry.key}`);
    }
    this.getWritableEntries().set(entry.key, entry);
  }

  delete(entry: Entry) {
    this.getWritableEntries().delete(entry.key);
  }

  close() {}

  private getWritableEntries() {
    if (!this.isInTransaction) {
      throw new Error('Cannot modify managed objects outside of a write transaction.');
    }
    return this.entries;
  }
}

// @realm/react requires the class as the CommonJS export.
module.exports = Realm;
