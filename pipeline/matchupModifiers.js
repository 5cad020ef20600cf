import { object, string } from 'yup';
import { createTableSchema } from './curatedTable.js';
import { championTagSchema, clauseSchema, createListSchema, integerSchema } from './schemas.js';

const TABLE_FILE_NAME = 'matchupModifiers.json';

/** 5 points equal one measured percentage point of win rate, and judgement must not outweigh measurement. */
const DELTAS_PER_OPPONENT = [-3, -2, -1, 1, 2, 3];

const modifierSchema = object({
  enemyTag: championTagSchema,
  delta: integerSchema.oneOf(DELTAS_PER_OPPONENT),
  reasonFragment: clauseSchema,
});

/** The table groups augments by the mechanic that makes them depend on the opponents. */
export const buildMatchupModifiers = ({ augments, readTable }) => {
  const groupSchema = object({
    mechanic: string().required(),
    modifiers: createListSchema(modifierSchema),
    augments: createTableSchema(augments),
  });
  return readTable(TABLE_FILE_NAME, createListSchema(groupSchema))
    .flatMap((group) =>
      group.augments.flatMap(({ id }) => group.modifiers.map((modifier) => ({ augmentId: id, ...modifier }))),
    )
    .sort((first, second) => first.augmentId - second.augmentId);
};
