import type { MachineKind } from '../../../domain/machine';
import { ProgramLibrary } from '../../../services/programs/ProgramLibrary';
import { buildProgram, buildZwo } from '../../support/buildProgram';
import { createTestContext } from '../../support/createTestContext';
import { FakeFileExchange } from '../../support/FakeFileExchange';
import { createTemporaryDirectory } from '../../support/temporaryDirectory';

const VALID_FILE = { name: 'Free.zwo', content: buildZwo('<FreeRide Duration="60"/>') };

async function createLibrary() {
  const context = await createTestContext();
  const fileExchange = new FakeFileExchange(createTemporaryDirectory());
  const showConfirmation = jest.fn(() => Promise.resolve(true));
  const library = new ProgramLibrary({ ...context, fileExchange, showConfirmation });
  const listNames = async (kind: MachineKind = 'bike') =>
    (await library.listOwnPrograms(kind)).map(({ name }) => name);
  return { ...context, fileExchange, showConfirmation, library, listNames };
}

test('names a built-in program in the current language', async () => {
  const { library, updatePreferences } = await createLibrary();
  await updatePreferences({ language: 'de' });
  expect(await library.getProgram('climbs-20-bike')).toMatchObject({ name: 'Anstiege' });
});

test('returns a saved program unchanged', async () => {
  const { library } = await createLibrary();
  const definition = buildProgram({
    name: `Ana's "hill" 🚴`,
    segments: [{ role: 'warmUp', durationS: 90, powerW: { from: 80, to: 140 } }],
  });
  const { id } = await library.saveProgram(definition);
  expect(await library.getProgram(id)).toEqual({ id, ...definition });
});

test('rejects an invalid program and keeps the stored one', async () => {
  const { library } = await createLibrary();
  const program = await library.saveProgram(buildProgram());
  await expect(library.saveProgram(buildProgram({ blocks: [] }), program.id)).rejects.toThrow(
    'empty',
  );
  expect(await library.getProgram(program.id)).toEqual(program);
});

test('lists a new program first and keeps the index of an edited one', async () => {
  const { library, listNames } = await createLibrary();
  const { id } = await library.saveProgram(buildProgram({ name: 'Old' }));
  await library.saveProgram(buildProgram({ name: 'New' }));
  await library.saveProgram(buildProgram({ name: 'Edited' }), id);
  expect(await listNames()).toEqual(['New', 'Edited']);
});

test('reorders a filtered list around the other programs', async () => {
  const { library, listNames } = await createLibrary();
  const last = await library.saveProgram(
    buildProgram({ name: 'C', machineKinds: ['bike', 'rower'] }),
  );
  await library.saveProgram(buildProgram({ name: 'B' }));
  const first = await library.saveProgram(
    buildProgram({ name: 'A', machineKinds: ['bike', 'rower'] }),
  );
  await library.reorderPrograms([last.id, first.id]);
  expect(await listNames('rower')).toEqual(['C', 'A']);
  expect(await listNames('bike')).toEqual(['C', 'B', 'A']);
});

test.each(['{', '[{"repeatCount":1e9,"segments":[{"role":"work","durationS":1}]}]'])(
  'ignores a row whose blocks are %s',
  async (blocks) => {
    const { library, database } = await createLibrary();
    const { id } = await library.saveProgram(buildProgram());
    await database.runStatement('UPDATE program SET blocks = ?', [blocks]);
    expect(await library.getProgram(id)).toBeUndefined();
  },
);

describe('importPrograms', () => {
  test('saves the valid files and reports the others', async () => {
    const { library, fileExchange, listNames } = await createLibrary();
    fileExchange.selectedFiles = [{ ...VALID_FILE, name: 'Video.mp4', sizeBytes: 2e9 }, VALID_FILE];
    const { importedCount, rejectedFiles } = await library.importPrograms();
    expect(importedCount).toBe(1);
    expect(rejectedFiles.map(({ fileName, error }) => [fileName, error.reason])).toEqual([
      ['Video.mp4', 'tooLarge'],
    ]);
    expect(await listNames()).toEqual(['Free']);
  });

  test('deletes every copy when a write fails', async () => {
    const { library, fileExchange, database } = await createLibrary();
    fileExchange.selectedFiles = [VALID_FILE, VALID_FILE];
    await database.runScript('PRAGMA query_only = ON');
    await expect(library.importPrograms()).rejects.toThrow('readonly');
    expect(fileExchange.listCopies()).toEqual([]);
  });
});

describe('a run without durationType', () => {
  async function importRun({ isTimeBased }: { isTimeBased: boolean }) {
    const { library, fileExchange, showConfirmation, listNames } = await createLibrary();
    const content = buildZwo('<FreeRide Duration="2400"/>', '<sportType>run</sportType>');
    fileExchange.selectedFiles = [{ name: 'Easy.zwo', content }];
    showConfirmation.mockResolvedValue(isTimeBased);
    const { rejectedFiles } = await library.importPrograms();
    return { showConfirmation, rejectedFiles, savedNames: await listNames('treadmill') };
  }

  test('prompts with its total as a time and as a distance', async () => {
    const { showConfirmation } = await importRun({ isTimeBased: true });
    expect(showConfirmation).toHaveBeenCalledWith(
      expect.objectContaining({
        message: expect.stringMatching(/40\smin or 2\.40\skm/) as string,
      }),
    );
  });

  test('is saved when the user selects time', async () => {
    expect((await importRun({ isTimeBased: true })).savedNames).toEqual(['Easy']);
  });

  test('is rejected when the user selects distance', async () => {
    expect(await importRun({ isTimeBased: false })).toMatchObject({
      savedNames: [],
      rejectedFiles: [{ error: { reason: 'distanceBased' } }],
    });
  });
});
