// jest-expo backs expo-file-system with the library's own in-memory native module.
import { File, Paths } from 'expo-file-system';
import { bundleStore } from '../../src/native/bundleStore';

afterEach(() => Paths.document.list().forEach((entry) => entry.delete()));

describe('bundleStore', () => {
  it('lists no files on a fresh install', async () => {
    await expect(bundleStore.listFiles()).resolves.toEqual([]);
  });

  it("does not list the app's other documents", async () => {
    new File(Paths.document, 'other.json').write('{}');
    await bundleStore.writeFile('bundle.json', '{}');

    await expect(bundleStore.listFiles()).resolves.toEqual(['bundle.json']);
  });

  it('reads the text of the last write', async () => {
    await bundleStore.writeFile('bundle.json', 'a longer text from an interrupted update');
    await bundleStore.writeFile('bundle.json', 'Café Cuties Gwen');

    await expect(bundleStore.readFile('bundle.json')).resolves.toBe('Café Cuties Gwen');
  });

  it('rejects a read of a missing file', async () => {
    await expect(bundleStore.readFile('missing.json')).rejects.toThrow('File does not exist');
  });

  it('overwrites the destination of a rename', async () => {
    await bundleStore.writeFile('bundle.json', 'old');
    await bundleStore.writeFile('bundle.tmp', 'new');

    await bundleStore.renameFile('bundle.tmp', 'bundle.json');

    await expect(bundleStore.listFiles()).resolves.toEqual(['bundle.json']);
    await expect(bundleStore.readFile('bundle.json')).resolves.toBe('new');
  });

  it('deletes only the named file', async () => {
    await bundleStore.writeFile('old.json', 'old');
    await bundleStore.writeFile('new.json', 'new');

    await bundleStore.deleteFile('old.json');

    await expect(bundleStore.listFiles()).resolves.toEqual(['new.json']);
  });

  it('rejects when the synchronous native write throws', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
      throw new Error('No space left on device');
    });

    await expect(bundleStore.writeFile('bundle.json', '{}')).rejects.toThrow('No space left on device');
  });
});
