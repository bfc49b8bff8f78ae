import { createHash } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';

import * as fc from 'fast-check';
import * as z from 'zod';

import {
  editExample,
  findProblem,
  importFile,
  importText,
  openExampleStore,
  readAllData,
} from '../../../test/backup/backupFiles';
import { createTestStorageServices, openTestStore } from '../../../test/store';
import { instantSchema } from '../../domain/schemas';
import { ENTITY_KINDS, getSchema } from '../entities';
import { commitWrite } from '../write';
import { exportBackup } from './exportBackup';
import { backupPhotoSchema, backupSettingsSchema, REQUIRED_KEYS } from './format';
import { JsonSplitter } from './jsonSplitter';

const SYNTAX_CHARACTERS = [...'"\\{}[],:/ \n\u2028\ufeff'];
const storableCharacter = fc.oneof(
  fc.constantFrom(...SYNTAX_CHARACTERS),
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }).filter((character) => character !== '\0'),
);
const text = fc.string({ unit: storableCharacter, maxLength: 18 });
const name = text.map((suffix) => `x${suffix}`);
const chunkSizes = fc.array(fc.integer({ min: 1, max: 200 }), { minLength: 1 });

const petData = fc.record({
  id: name,
  name,
  text,
  optionalText: fc.option(text),
  flag: fc.option(fc.boolean()),
  kg: fc.double({ min: 0.05, max: 150, noNaN: true }),
  lat: fc.option(fc.double({ min: -90, max: 90, noNaN: true })),
  amountCents: fc.integer({ min: 1, max: 100_000_000 }),
  photoBytes: fc.uint8Array({ maxLength: 300 }),
});

/** Saves one record of every kind through the write path. */
async function savePetData(store, data, index) {
  const { id, name, text, optionalText, flag } = data;
  const [petId, date, instant] = [id, '2026-06-01', '2026-06-01T10:00:00.000Z'];
  const photoUris = [`photos/${index}.jpg`];
  mkdirSync(store.photos.directory, { recursive: true });
  writeFileSync(store.photos.getPhotoPath(photoUris[0]), data.photoBytes);
  const records = {
    pets: { name, species: 'cat', sex: 'male', breed: optionalText, neutered: flag, createdAt: instant },
    vaccineDoses: {
      customName: name,
      givenOn: date,
      nextDueOn: date,
      note: optionalText,
      dueDateEdited: flag,
    },
    illnessCases: { title: name, startedOn: date, status: 'active', notes: text },
    illnessEntries: { caseId: id, type: 'check', text },
    medicationSchedules: { caseId: id, name, dose: text, times: ['08:00'], intervalDays: 2, startsOn: date },
    medicationLogs: { scheduleId: id, time: '08:00', status: 'given', loggedAt: instant, name, dose: text },
    weightEntries: { kg: data.kg },
    expenses: { amountCents: data.amountCents, category: 'food', note: optionalText },
    checkIns: {
      placeName: name,
      placeType: 'park',
      city: text,
      lat: data.lat,
      lng: data.lat,
      description: text,
      favorite: flag === true,
    },
    diaryEntries: { title: name, text },
    memoirs: { year: 2026, featuredPhotoUris: photoUris, closingNote: text },
  };
  await commitWrite(store, async (writer) => {
    for (const [kind, fields] of Object.entries(records))
      await writer.save(kind, { id, petId, date, photoUris, ...fields });
  });
}

/** Opens a store whose file reads return `sizes` bytes in turn. */
function openStoreWithChunkSizes(sizes) {
  const services = createTestStorageServices();
  services.fileSystem.openReader = async (path) => {
    const bytes = Buffer.from(await services.fileSystem.readBase64(path), 'base64');
    let [offset, readCount] = [0, 0];
    return {
      read: async () => bytes.subarray(offset, (offset += sizes[readCount++ % sizes.length])),
      close: async () => undefined,
    };
  };
  return openTestStore(services);
}

test('export then import is the identity, for any text and any chunk boundaries', async () => {
  const pets = fc.uniqueArray(petData, { selector: ({ id }) => id, maxLength: 3 });
  const property = fc.asyncProperty(pets, chunkSizes, async (petDataList, sizes) => {
    const [source, target] = [await openTestStore(), await openStoreWithChunkSizes(sizes)];
    for (const [index, data] of petDataList.entries()) await savePetData(source, data, index);
    await importFile(target, (await exportBackup(source, { includePhotos: true })).path);
    expect(await readAllData(target)).toEqual(await readAllData(source));
    await Promise.all([source.database.close(), target.database.close()]);
  });
  await fc.assert(property, { numRuns: 30 });
});

test('a file that is read one byte at a time imports the same', async () => {
  const store = await openStoreWithChunkSizes([1]);
  await importText(store, `\ufeff${editExample(() => undefined)}`);
  expect(await readAllData(store)).toEqual(await readAllData(await openExampleStore()));
});

test('the splitter yields the members of any object, wherever the text is cut', () => {
  const object = fc.dictionary(name, fc.oneof(text, fc.array(text), fc.jsonValue({ maxDepth: 4 })));
  const property = fc.property(object, fc.nat(), fc.nat(2), (value, cut, indent) => {
    const json = JSON.stringify(value, null, indent);
    const splitter = new JsonSplitter();
    const members = {};
    for (const chunk of [json.slice(0, cut % json.length), json.slice(cut % json.length)]) {
      for (const token of splitter.push(chunk)) {
        if (token.type === 'value') members[token.key] = JSON.parse(token.element.text);
        if (token.type === 'listStart') members[token.key] = [];
        if (token.type === 'items')
          members[token.key].push(...token.elements.map((item) => JSON.parse(item.text)));
      }
    }
    splitter.finish();
    expect(members).toEqual(JSON.parse(json));
  });
  fc.assert(property, { numRuns: 1_000 });
});

describe('a mutated file', () => {
  const ORIGINAL = editExample((backup) => (backup.extra = [{ a: [1.5, null] }, 'b\\']));
  const JSON_STRING = /"(?:[^"\\]|\\.)*"/g;

  const wholeFileSchema = z.object({
    schemaVersion: z.literal(1),
    exportedAt: instantSchema,
    settings: backupSettingsSchema,
    photos: z.array(backupPhotoSchema).nullish(),
    ...Object.fromEntries(
      ENTITY_KINDS.map((kind) => [
        kind,
        REQUIRED_KEYS.includes(kind) ? z.array(getSchema(kind)) : z.array(getSchema(kind)).nullish(),
      ]),
    ),
  });

  function isUnique(records, getKey) {
    return new Set(records.map(getKey)).size === records.length;
  }

  function countColons(json) {
    return json.replace(JSON_STRING, '').split(':').length;
  }

  function isConsistent(backup) {
    const hasId = (kind, id) => backup[kind].some((record) => record.id === id);
    const collections = ENTITY_KINDS.map((kind) => backup[kind] ?? []);
    return (
      collections.every((records) => isUnique(records, ({ id }) => id)) &&
      collections
        .flat()
        .every(
          ({ petId, caseId }) =>
            (!petId || hasId('pets', petId)) && (!caseId || hasId('illnessCases', caseId)),
        ) &&
      isUnique(backup.badgeUnlocks, ({ petId, badgeKey }) => `${petId}/${badgeKey}`) &&
      (backup.photos ?? []).every(
        ({ md5, base64 }) => createHash('md5').update(base64, 'base64').digest('hex') === md5.toLowerCase(),
      )
    );
  }

  /** The reference implementation, which holds the whole file in memory. */
  function isValidBackup(bytes) {
    try {
      const json = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
      const value = JSON.parse(json);
      const hasDuplicateKey = countColons(json) !== countColons(JSON.stringify(value));
      return !hasDuplicateKey && isConsistent(wholeFileSchema.parse(value));
    } catch {
      return false;
    }
  }

  test('is refused exactly when JSON.parse and the schemas refuse it', async () => {
    const original = Buffer.from(ORIGINAL);
    const store = await openTestStore();
    const insertion = fc.oneof(
      fc.constantFrom('', ...SYNTAX_CHARACTERS),
      fc.constantFrom(...'019-.ex', 'null', '"id":"a",', '{},'),
    );
    const offsets = fc.noBias(fc.nat(original.length));
    const verdicts = new Set();
    const property = fc.asyncProperty(
      offsets,
      fc.nat(2),
      insertion,
      async (offset, deleteCount, inserted) => {
        const bytes = Buffer.concat([
          original.subarray(0, offset),
          Buffer.from(inserted),
          original.subarray(offset + deleteCount),
        ]);
        const isAccepted = (await findProblem(store, bytes)) === null;
        verdicts.add(isAccepted);
        expect(isAccepted).toBe(isValidBackup(bytes));
      },
    );
    await fc.assert(property, { numRuns: 600 });
    expect(verdicts.size).toBe(2);
  });
});
