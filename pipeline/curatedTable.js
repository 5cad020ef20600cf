import { object, string } from 'yup';
import { toNameKey } from '../src/domain/names/normalization.js';
import { findDuplicate } from './duplicates.js';
import { createListSchema, numericIdSchema } from './schemas.js';

/**
 * Returns the schema of a list of `{ id, name, ...fields }` rows that each refer to a different one of `entities`.
 * The name must agree with the id, which catches a mistyped id that happens to exist.
 */
export const createTableSchema = (entities, fields) => {
  const namesById = new Map(entities.map(({ id, name }) => [id, name]));

  const idSchema = numericIdSchema.test('known-id', '${path} is the unknown id ${value}', (id) => namesById.has(id));

  const nameSchema = string()
    .required()
    .test('name-of-id', (name, { parent, createError }) => {
      const expectedName = namesById.get(parent.id);
      if (!expectedName || toNameKey(name) === toNameKey(expectedName)) return true;
      return createError({
        message: '${path} is "${value}", but id ${id} is "${expectedName}"',
        params: { id: parent.id, expectedName },
      });
    });

  return createListSchema(object({ id: idSchema, name: nameSchema, ...fields })).test(
    'unique-ids',
    (rows, { createError }) => {
      const id = findDuplicate(rows.map((row) => row?.id));
      return id === undefined || createError({ message: '${path} lists id ${id} twice', params: { id } });
    },
  );
};
